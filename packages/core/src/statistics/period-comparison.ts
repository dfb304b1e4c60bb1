import { addDays, type DateRange, getTrailingRange } from '../dates';
import { type Series, sliceSeries } from './series';

export const COMPARISON_PERIOD_DAYS = 14;
export const MIN_PERIOD_DAY_COUNT = 7;

const TREND_THRESHOLD = 1;

// A change of exactly 1, such as 4.6 - 3.6, can evaluate to 0.9999999999999996.
const ROUNDING_TOLERANCE = 1e-9;

interface PeriodMean {
  range: DateRange;
  /** Rounded to the one decimal that is shown, so that the trend agrees with the figures. */
  mean: number;
  /** The number of days in `range` that have a value. */
  dayCount: number;
}

export interface PeriodComparison {
  earlier: PeriodMean;
  later: PeriodMean;
}

type Trend = 'lower' | 'steady' | 'higher';

/** Returns null when `dayCount` is less than `MIN_PERIOD_DAY_COUNT`. */
export function createPeriodMean(
  range: DateRange,
  sum: number,
  dayCount: number,
): PeriodMean | null {
  if (dayCount < MIN_PERIOD_DAY_COUNT) return null;
  return { range, mean: Math.round((10 * sum) / dayCount) / 10, dayCount };
}

function calculatePeriodMean(series: Series, range: DateRange): PeriodMean | null {
  const points = sliceSeries(series, range);
  const sum = points.reduce((total, { value }) => total + value, 0);
  return createPeriodMean(range, sum, points.length);
}

/** Returns null when the ranges overlap or either has fewer than `MIN_PERIOD_DAY_COUNT` values. */
function comparePeriods(
  series: Series,
  earlierRange: DateRange,
  laterRange: DateRange,
): PeriodComparison | null {
  if (earlierRange.endDate >= laterRange.startDate) return null;
  const earlier = calculatePeriodMean(series, earlierRange);
  const later = calculatePeriodMean(series, laterRange);
  return earlier && later && { earlier, later };
}

/** Compares the first and the last `COMPARISON_PERIOD_DAYS` days of `range`. */
export function compareFirstAndLastPeriods(
  series: Series,
  { startDate, endDate }: DateRange,
): PeriodComparison | null {
  return comparePeriods(
    series,
    { startDate, endDate: addDays(startDate, COMPARISON_PERIOD_DAYS - 1) },
    getTrailingRange(endDate, COMPARISON_PERIOD_DAYS),
  );
}

/** A change of less than `TREND_THRESHOLD` points is steady. */
export function getTrend({ earlier, later }: PeriodComparison): Trend {
  const change = later.mean - earlier.mean;
  if (Math.abs(change) < TREND_THRESHOLD - ROUNDING_TOLERANCE) return 'steady';
  return change < 0 ? 'lower' : 'higher';
}
