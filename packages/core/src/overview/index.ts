export {
  type AnswerCounts,
  COMPARISON_LAG_DAYS,
  type ComparisonSelection,
  type FactorSelection,
  getDefaultComparison,
  getFactorRange,
  type LaggedFactor,
} from './comparison-selection';
export {
  getDefaultPreset,
  getPresetRange,
  RANGE_PRESETS,
  type RangePreset,
} from './overview-range';
export {
  buildSymptomCourse,
  compareCourseEnds,
  MIN_CHART_ENTRY_COUNT,
  type SymptomCourse,
} from './symptom-course';
