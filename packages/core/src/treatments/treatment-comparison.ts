import { addDays, type DateRange, getTrailingRange, isDateInRange } from '../dates';
import type { DlqiResponse } from '../dlqi';
import {
  comparePeriods,
  extractSeries,
  type PeriodComparison,
  type SymptomEntry,
} from '../statistics';

const BASELINE_DAY_COUNT = 56;

const COMPARED_SERIES_NAMES = ['symptomScore', 'skinScore', 'jointPain'] as const;

export interface SymptomComparison extends PeriodComparison {
  seriesName: (typeof COMPARED_SERIES_NAMES)[number];
}

export interface DlqiComparison {
  earlier: DlqiResponse;
  later: DlqiResponse;
}

/** Returns the "before" period of a treatment that was in use during `period`. */
export function getBaselineRange(period: DateRange): DateRange {
  return getTrailingRange(addDays(period.startDate, -1), BASELINE_DAY_COUNT);
}

/** Compares the baseline with `period`. Empty when either has too few logged days. */
export function compareTreatmentSymptoms(
  entries: readonly SymptomEntry[],
  period: DateRange,
): SymptomComparison[] {
  const baselineRange = getBaselineRange(period);
  return COMPARED_SERIES_NAMES.flatMap((seriesName) => {
    const comparison = comparePeriods(extractSeries(entries, seriesName), baselineRange, period);
    return comparison ? [{ ...comparison, seriesName }] : [];
  });
}

/**
 * Pairs the last response of the baseline with the last one of `period`. A response on the start
 * date is a baseline, because it describes the past week. `responses` are oldest first.
 */
export function compareTreatmentDlqi(
  responses: readonly DlqiResponse[],
  period: DateRange,
): DlqiComparison | null {
  const baselineRange = { ...getBaselineRange(period), endDate: period.startDate };
  const earlier = responses.findLast(({ date }) => isDateInRange(date, baselineRange));
  const later = responses.findLast(({ date }) => date > period.startDate && date <= period.endDate);
  return earlier && later ? { earlier, later } : null;
}
