import type { DateRange } from '../dates';
import {
  compareFirstAndLastPeriods,
  extractSeries,
  type PeriodComparison,
  type Series,
  type SymptomEntry,
  type SymptomSeriesName,
} from '../statistics';

export const MIN_CHART_ENTRY_COUNT = 3;

export interface SymptomCourse {
  name: SymptomSeriesName;
  series: Series;
  comparison: PeriodComparison | null;
}

/** The earlier period starts at the first point, so a diary younger than `range` is compared too. */
export function compareCourseEnds(series: Series, range: DateRange): PeriodComparison | null {
  const startDate = series[0]?.date ?? range.startDate;
  return compareFirstAndLastPeriods(series, { ...range, startDate });
}

export function buildSymptomCourse(
  entries: readonly SymptomEntry[],
  name: SymptomSeriesName,
  range: DateRange,
): SymptomCourse {
  const series = extractSeries(entries, name);
  return { name, series, comparison: compareCourseEnds(series, range) };
}
