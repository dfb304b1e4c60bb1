import type { DailyEntry } from '../entries';
import type { ProgramType, WeekNumber } from './program';

/** The data that completes a task. */
export type TaskDefinition =
  | { source: 'guide' | 'photos' | 'notes' | 'dlqi' | 'doses' }
  /** Requires `dayCount` entries that each answer at least one of `fields`. */
  | { source: 'entries'; fields: (keyof DailyEntry)[]; dayCount: number };

export const TASK_DEFINITIONS = {
  readGuide: { source: 'guide' },
  takePhoto: { source: 'photos' },
  completeDlqi: { source: 'dlqi' },
  recordDoses: { source: 'doses' },
  writeGoal: { source: 'notes' },
  writeObstacle: { source: 'notes' },
  writeMedicineList: { source: 'notes' },
  writeFlarePlan: { source: 'notes' },
  writeQuestions: { source: 'notes' },
  logSymptoms: { source: 'entries', fields: ['redness'], dayCount: 5 },
  countHandprints: { source: 'entries', fields: ['handprints'], dayCount: 1 },
  markSites: { source: 'entries', fields: ['highImpactSites'], dayCount: 1 },
  checkJoints: { source: 'entries', fields: ['dactylitis'], dayCount: 1 },
  logHeelsAndBack: { source: 'entries', fields: ['heelPain', 'lowBackPain'], dayCount: 3 },
  logStiffness: { source: 'entries', fields: ['morningStiffnessMinutes'], dayCount: 3 },
  logFatigue: { source: 'entries', fields: ['fatigue'], dayCount: 3 },
  logSleep: { source: 'entries', fields: ['sleepHours', 'sleepQuality'], dayCount: 3 },
  logStress: { source: 'entries', fields: ['stress', 'mood'], dayCount: 3 },
  logExercise: { source: 'entries', fields: ['exerciseMinutes'], dayCount: 3 },
  logLifestyle: {
    source: 'entries',
    fields: ['alcoholUnits', 'smoked', 'exerciseMinutes', 'dietNote'],
    dayCount: 3,
  },
} satisfies Record<string, TaskDefinition>;

export type TaskId = keyof typeof TASK_DEFINITIONS;

/** The tasks that follow `readGuide`. Each pair practises the subject of that week's guide. */
const PRACTICE_TASK_IDS: Record<ProgramType, Record<WeekNumber, [TaskId, TaskId]>> = {
  my_psoriasis: {
    1: ['countHandprints', 'completeDlqi'],
    2: ['takePhoto', 'logSymptoms'],
    3: ['logSleep', 'countHandprints'],
    4: ['logLifestyle', 'takePhoto'],
    5: ['markSites', 'completeDlqi'],
    6: ['logStress', 'countHandprints'],
    7: ['checkJoints', 'takePhoto'],
    8: ['completeDlqi', 'writeQuestions'],
  },
  my_psa: {
    1: ['logSymptoms', 'completeDlqi'],
    2: ['logStiffness', 'logSleep'],
    3: ['checkJoints', 'takePhoto'],
    4: ['logHeelsAndBack', 'logSymptoms'],
    5: ['logFatigue', 'completeDlqi'],
    6: ['logExercise', 'logStiffness'],
    7: ['writeFlarePlan', 'logStress'],
    8: ['completeDlqi', 'writeQuestions'],
  },
  my_treatment: {
    1: ['writeGoal', 'completeDlqi'],
    2: ['recordDoses', 'takePhoto'],
    3: ['recordDoses', 'logSymptoms'],
    4: ['recordDoses', 'logSymptoms'],
    5: ['takePhoto', 'completeDlqi'],
    6: ['writeObstacle', 'recordDoses'],
    7: ['writeMedicineList', 'recordDoses'],
    8: ['completeDlqi', 'writeQuestions'],
  },
};

export function listTaskIds(type: ProgramType, weekNumber: WeekNumber): TaskId[] {
  return ['readGuide', ...PRACTICE_TASK_IDS[type][weekNumber]];
}
