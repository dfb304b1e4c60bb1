import { addDays, type DateRange, getTrailingRange } from '../dates';
import type { DlqiResponse } from '../dlqi';
import { calculateSkinScore, calculateSymptomScore, type SymptomRatings } from '../entries';
import { createPeriodMean, type PeriodComparison } from '../statistics';

const BASELINE_DAY_COUNT = 56;

/** Each score is linear, so the score of summed ratings is the sum of the daily scores. */
const COMPARED_SERIES = [
  { seriesName: 'symptomScore', getSum: calculateSymptomScore },
  { seriesName: 'skinScore', getSum: calculateSkinScore },
  { seriesName: 'jointPain', getSum: (sums: SymptomRatings): number => sums.jointPain },
] as const;

/** The sum of each symptom's ratings over the `dayCount` entries in `range`. */
export interface SymptomSums extends SymptomRatings {
  range: DateRange;
  dayCount: number;
}

export interface SymptomComparison extends PeriodComparison {
  seriesName: (typeof COMPARED_SERIES)[number]['seriesName'];
}

export interface DlqiComparison {
  earlier: DlqiResponse;
  later: DlqiResponse;
}

/** Returns the "before" period of a treatment that was in use during `period`. */
export function getBaselineRange(period: DateRange): DateRange {
  return getTrailingRange(addDays(period.startDate, -1), BASELINE_DAY_COUNT);
}

/** Empty when either period has too few logged days. */
export function compareSymptomSums(before: SymptomSums, since: SymptomSums): SymptomComparison[] {
  return COMPARED_SERIES.flatMap(({ seriesName, getSum }) => {
    const earlier = createPeriodMean(before.range, getSum(before), before.dayCount);
    const later = createPeriodMean(since.range, getSum(since), since.dayCount);
    return earlier && later ? [{ seriesName, earlier, later }] : [];
  });
}

/** A response on the start date is a baseline, because it describes the past week. */
export function getDlqiRanges(period: DateRange): Record<keyof DlqiComparison, DateRange> {
  return {
    earlier: { ...getBaselineRange(period), endDate: period.startDate },
    later: { ...period, startDate: addDays(period.startDate, 1) },
  };
}
