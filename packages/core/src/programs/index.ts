export { calculateDiaryAdherence, type DiaryAdherence } from './diary-adherence';
export {
  type DlqiCheckpoint,
  getDlqiSuggestion,
  getFollowUpEndDate,
  getRunDlqiRange,
} from './dlqi-suggestion';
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
  getAskedQuestionGroup,
  QUESTION_GROUP_FIELDS,
  type QuestionGroup,
} from './question-groups';
export {
  getElapsedRange,
  getRunProgress,
  getRunStatus,
  getWeekRange,
  type RunProgress,
} from './run-calendar';
export { calculateRunResults, type RunResults, type SeriesResult } from './run-results';
export { calculateTaskProgress, type TaskProgress } from './task-progress';
export { type TaskId } from './weekly-tasks';
