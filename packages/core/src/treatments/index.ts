export { type Dose, doseSchema, type DoseValues, getTreatmentTaken } from './dose';
export { countDoses, type CountedDose, type DoseCounts } from './dose-counts';
export { findShortGap, isRecentDose, type MedicinePeriod, type ShortGap } from './dose-gaps';
export { createUnscheduledItem, type DoseItem, getDoseItemKey, listDoseItems } from './dose-items';
export {
  type DoseSlotMatch,
  getDoseDateRange,
  getEnclosingDueRange,
  matchDoseSlots,
} from './dose-matching';
export { findNextUnrecordedDate, listDoseSlots, listUpcomingDoses } from './dose-slots';
export { createDoseValues, type DoseAnswer } from './dose-values';
export { listNextDueDates, listSlotIndexes } from './due-dates';
export type { Schedule, ScheduleRevision } from './schedule';
export {
  appendScheduleRevision,
  applyScheduleChange,
  getDefaultScheduleChange,
  getEarliestChangeDate,
} from './schedule-change';
export { type ScheduleDraft, scheduleDraftSchema } from './schedule-draft';
export { findScheduleShift, type ScheduleShift } from './schedule-shift';
export { changeStartDate, getMaxStartDate } from './start-change';
export {
  type Treatment,
  treatmentSchema,
  type TreatmentStop,
  treatmentStopSchema,
  type TreatmentValues,
} from './treatment';
export {
  compareSymptomSums,
  type DlqiComparison,
  getBaselineRange,
  getDlqiRanges,
  type SymptomComparison,
  type SymptomSums,
} from './treatment-comparison';
export {
  DOSAGE_MAX_LENGTH,
  DOSE_STATUSES,
  type DoseStatus,
  INJECTION_SITES,
  type InjectionSite,
  SCHEDULE_RANGES,
  type SlotIndex,
  STOP_REASONS,
  type StopReason,
  TREATMENT_KINDS,
  TREATMENT_NAME_MAX_LENGTH,
  type TreatmentKind,
} from './treatment-fields';
export {
  createEmptyTreatmentDraft,
  createTreatmentFormSchema,
  createTreatmentValues,
  toTreatmentDraft,
  type TreatmentDraft,
  type TreatmentFormLimits,
  type TreatmentFormValues,
} from './treatment-form';
export {
  getLatestScheduleRevision,
  getScheduleRevision,
  getTreatmentEndDate,
  getTreatmentPeriod,
  getTreatmentStatus,
  listTreatmentEvents,
} from './treatment-period';
export { findSuccessor, getDefaultRestart, isSameMedicine } from './treatment-restart';
