export const treatments = {
  kinds: {
    topical: 'Cream or ointment',
    tablet: 'Tablet',
    injection: 'Injection',
    infusion: 'Infusion',
    phototherapy: 'Light therapy',
    other: 'Other',
  },
  stopReasons: {
    notWorking: 'Not working well enough',
    sideEffects: 'Side effects',
    improved: 'Symptoms improved',
    courseFinished: 'Course finished',
    doctorAdvice: 'On my doctor’s advice',
    costOrSupply: 'Cost or supply',
    other: 'Another reason',
  },
  injectionSites: {
    leftAbdomen: 'Left abdomen',
    rightAbdomen: 'Right abdomen',
    leftThigh: 'Left thigh',
    rightThigh: 'Right thigh',
    leftUpperArm: 'Left upper arm',
    rightUpperArm: 'Right upper arm',
  },
  events: {
    start: 'Started {{name}}',
    stop: 'Stopped {{name}}',
  },
} as const;
