export const today = {
  greeting: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  settings: 'Settings',
  question: {
    pso: 'How was your skin today?',
    psa: 'How were your joints today?',
    both: 'How are your skin and joints?',
  },
  yesterday: {
    missing: 'Five quick ratings are all it takes.',
    unknown: 'Yesterday was {{score}}.',
    above: 'Yesterday was {{score}}, above your usual.',
    near: 'Yesterday was {{score}}, close to your usual.',
    below: 'Yesterday was {{score}}, below your usual.',
  },
  logToday: 'Log today',
  copyYesterday: 'Same symptoms as yesterday',
  copied: 'Logged with yesterday’s symptoms',
  logged: 'Today is logged',
  editEntry: 'Edit entry',
  week: 'The last 7 days',
  shortcuts: { photo: 'Photo', dlqi: 'DLQI', notes: 'Notes', summary: 'Summary' },
  help: { title: 'When to get help', subtitle: 'Signs that should not wait' },
} as const;
