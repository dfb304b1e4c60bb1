export { type AnswerTotals, SUMMARY_ANSWER_NAMES } from './answer-summary';
export { buildDoctorSummary, type DoctorSummary, selectFirstAndLast } from './doctor-summary';
export { getPageLayout, type PageLayout } from './page-layout';
export { groupPhotosByBodyPoint, type PhotoGroup } from './photo-groups';
export type { ProgramSummary } from './program-summary';
export {
  FULL_NAME_MAX_LENGTH,
  parseSummaryOptions,
  SUMMARY_MAX_PHOTO_COUNT,
  SUMMARY_SECTIONS,
  type SummaryDetails,
  summaryDetailsSchema,
  type SummaryOptions,
  type SummarySection,
  togglePhotoChoice,
  TOPIC_MAX_LENGTH,
} from './summary-options';
export type { EntryFindings, SummaryRecords } from './summary-records';
export type { SymptomStatistics, SymptomSummary } from './symptom-summary';
export type { SideEffect, TreatmentSummary } from './treatment-summary';
