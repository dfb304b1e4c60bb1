export {
  type DailyEntry,
  dailyEntrySchema,
  type EntryValues,
  entryValuesSchema,
  triggerTagSchema,
} from './daily-entry';
export { getEditWindow } from './edit-window';
export {
  BODY_REGIONS,
  type BodyRegion,
  HANDPRINT_RANGES,
  HIGH_IMPACT_SITES,
  type HighImpactSite,
  LIFESTYLE_FIELDS,
  MEASURE_RANGES,
  type NumericRange,
  SKIN_SYMPTOMS,
  type Symptom,
  SYMPTOM_RANGE,
  type SymptomRatings,
  SYMPTOMS,
} from './entry-fields';
export {
  calculateBodySurfaceAreaPercent,
  EMPTY_ENTRY_DRAFT,
  type EntryDraft,
  hasEntryChanges,
  pickSymptomValues,
} from './entry-values';
export {
  getJointId,
  JOINT_GROUPS,
  JOINT_SIDES,
  type JointId,
  type JointName,
  parseJointId,
} from './joints';
export {
  calculateSkinScore,
  calculateSymptomScore,
  FLARE_SCORE_THRESHOLD,
  type FlareReason,
  getFlareReason,
  getSeverityLevel,
  type SeverityLevel,
} from './symptom-score';
export {
  isPresetTriggerTag,
  PRESET_TRIGGER_TAGS,
  type PresetTriggerTag,
  TRIGGER_TAG_MAX_LENGTH,
} from './trigger-tags';
export { compareWithUsualScore } from './usual-score';
