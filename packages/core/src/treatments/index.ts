export {
  type Dose,
  DOSE_STATUSES,
  doseSchema,
  type DoseStatus,
  type DoseValues,
  getTreatmentTaken,
  INJECTION_SITES,
  type InjectionSite,
  type SlotIndex,
} from './dose';
export { countDoses, type DoseCounts } from './dose-counts';
export { type DoseSlot, listDoseSlots, listUpcomingDoses } from './dose-slots';
export { findNextDueDate, listNextDueDates, listSlotIndexes } from './due-dates';
export { type Schedule, SCHEDULE_RANGES, type ScheduleRevision } from './schedule';
export {
  DOSAGE_MAX_LENGTH,
  STOP_REASONS,
  type StopReason,
  type Treatment,
  TREATMENT_KINDS,
  TREATMENT_NAME_MAX_LENGTH,
  type TreatmentKind,
  treatmentSchema,
  type TreatmentValues,
} from './treatment';
export {
  getScheduleRevision,
  getTreatmentEndDate,
  getTreatmentPeriod,
  getTreatmentStatus,
  listTreatmentEvents,
  type TreatmentEvent,
  type TreatmentStatus,
} from './treatment-period';
