/** Left and right are the patient's. */
export const JOINT_SIDES = ['left', 'right'] as const;
export type JointSide = (typeof JOINT_SIDES)[number];

export const JOINT_GROUPS = [
  { name: 'upperBody', joints: ['jaw', 'shoulder', 'elbow', 'wrist'] },
  {
    name: 'fingers',
    joints: ['thumb', 'indexFinger', 'middleFinger', 'ringFinger', 'littleFinger'],
  },
  { name: 'lowerBody', joints: ['hip', 'knee', 'ankle', 'midfoot'] },
  { name: 'toes', joints: ['bigToe', 'secondToe', 'thirdToe', 'fourthToe', 'littleToe'] },
] as const;
export type JointName = (typeof JOINT_GROUPS)[number]['joints'][number];

export type JointId = `${JointSide}.${JointName}`;

export function getJointId(side: JointSide, name: JointName): JointId {
  return `${side}.${name}`;
}

export function parseJointId(jointId: JointId): { side: JointSide; name: JointName } {
  const [side, name] = jointId.split('.') as [JointSide, JointName];
  return { side, name };
}

export const JOINT_IDS: JointId[] = JOINT_GROUPS.flatMap((group) =>
  group.joints.flatMap((name) => JOINT_SIDES.map((side) => getJointId(side, name))),
);
