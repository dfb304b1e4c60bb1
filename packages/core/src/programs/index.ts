export { calculateDiaryAdherence, type DiaryAdherence } from './diary-adherence';
export { type DlqiCheckpoint, getDlqiSuggestion } from './dlqi-suggestion';
export {
  getProgramEndDate,
  PROGRAM_DAY_COUNT,
  PROGRAM_TYPES,
  PROGRAM_WEEK_COUNT,
  type ProgramRun,
  programRunSchema,
  type ProgramType,
  WEEK_NUMBERS,
  type WeekNumber,
} from './program-run';
export {
  getElapsedRange,
  getRunProgress,
  getRunStatus,
  getWeekRange,
  type RunProgress,
} from './run-calendar';
