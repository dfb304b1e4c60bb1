export { calculateDiaryAdherence, type DiaryAdherence } from './diary-adherence';
export {
  type DlqiCheckpoint,
  getDlqiSuggestion,
  getFollowUpEndDate,
  getRunDlqiRange,
} from './dlqi-suggestion';
export {
  getProgramEndDate,
  JOINT_QUESTIONS,
  PROGRAM_DAY_COUNT,
  PROGRAM_TYPES,
  PROGRAM_WEEK_COUNT,
  type ProgramType,
  SKIN_QUESTIONS,
  WEEK_NUMBERS,
  type WeekNumber,
} from './program';
export { type ProgramRun, programRunSchema } from './program-run';
export { getElapsedRange, getRunProgress, getRunStatus, getWeekRange } from './run-calendar';
export { calculateRunResults, type RunResults } from './run-results';
export { isSkinAreaDue } from './skin-area';
export { calculateTaskProgress, type TaskProgress } from './task-progress';
export { type TaskId } from './weekly-tasks';
