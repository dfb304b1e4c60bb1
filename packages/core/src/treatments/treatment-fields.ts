export const TREATMENT_KINDS = [
  'topical',
  'tablet',
  'injection',
  'infusion',
  'phototherapy',
  'other',
] as const;
export type TreatmentKind = (typeof TREATMENT_KINDS)[number];

export const STOP_REASONS = [
  'notWorking',
  'sideEffects',
  'improved',
  'courseFinished',
  'doctorAdvice',
  'costOrSupply',
  'other',
] as const;
export type StopReason = (typeof STOP_REASONS)[number];

export const TREATMENT_NAME_MAX_LENGTH = 60;
export const DOSAGE_MAX_LENGTH = 100;

export const DOSE_STATUSES = ['taken', 'skipped'] as const;
export type DoseStatus = (typeof DOSE_STATUSES)[number];

/** Left and right are the patient's. */
export const INJECTION_SITES = [
  'leftAbdomen',
  'rightAbdomen',
  'leftThigh',
  'rightThigh',
  'leftUpperArm',
  'rightUpperArm',
] as const;
export type InjectionSite = (typeof INJECTION_SITES)[number];

/** The first and the second dose of a day. */
export const SLOT_INDEXES = [0, 1] as const;
export type SlotIndex = (typeof SLOT_INDEXES)[number];

export const MAX_DOSES_PER_DAY = SLOT_INDEXES.length;

export const SCHEDULE_RANGES = {
  courseDayCount: { min: 1, max: 365, step: 1 },
  weekCount: { min: 1, max: 52, step: 1 },
  intervalDayCount: { min: 2, max: 364, step: 1 },
} as const;
