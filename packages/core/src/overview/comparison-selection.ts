import { addDays, type DateRange } from '../dates';
import { LIFESTYLE_FIELDS } from '../entries';
import {
  type FactorSeriesName,
  MIN_CORRELATION_PAIR_COUNT,
  type SymptomSeriesName,
} from '../statistics';

export const COMPARISON_LAG_DAYS = [0, 1, 2, 3, 7, 14, 28];

/** An answer or a tag. A tag can be spelled like a field name. */
export type FactorSelection =
  { source: 'field'; factor: FactorSeriesName } | { source: 'tag'; factor: string };

export type LaggedFactor = FactorSelection & { lagDays: number };

/** `symptom` is compared with the value that the factor had `lagDays` days earlier. */
export type ComparisonSelection = LaggedFactor & { symptom: SymptomSeriesName };

/** In order of preference. */
const DEFAULT_FACTORS = [...LIFESTYLE_FIELDS, 'mood'] as const;

/** The number of entries in which each factor is answered. */
export type AnswerCounts = Record<(typeof DEFAULT_FACTORS)[number], number>;

/** Chooses the first factor that has enough answers for a correlation, or else the most answered. */
export function getDefaultComparison(answerCounts: AnswerCounts): ComparisonSelection {
  const factor = DEFAULT_FACTORS.reduce((best, candidate) =>
    answerCounts[best] >= Math.min(MIN_CORRELATION_PAIR_COUNT, answerCounts[candidate])
      ? best
      : candidate,
  );
  return { source: 'field', factor, symptom: 'symptomScore', lagDays: 0 };
}

/** Returns the dates whose factor values are paired with the symptoms in `range`. */
export function getFactorRange({ startDate, endDate }: DateRange, lagDays: number): DateRange {
  return { startDate: addDays(startDate, -lagDays), endDate: addDays(endDate, -lagDays) };
}
