import type { AnswerSeriesName, SymptomSeriesName } from '../statistics';

export const COMPARISON_LAG_DAYS = [0, 1, 2, 3, 7, 14, 28];

/** An optional field of an entry, or one of its tags. A tag can be spelled like a field name. */
export type FactorSelection =
  { source: 'field'; factor: AnswerSeriesName } | { source: 'tag'; factor: string };

/** `symptom` is compared with the value that the factor had `lagDays` days earlier. */
export type ComparisonSelection = FactorSelection & { symptom: SymptomSeriesName; lagDays: number };

export const DEFAULT_COMPARISON_SELECTION: ComparisonSelection = {
  source: 'field',
  factor: 'stress',
  symptom: 'symptomScore',
  lagDays: 0,
};
