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

/**
 * The earlier period of the comparison starts at the first of `entries`, so a diary that is younger
 * than `range` is compared too.
 */
export function buildSymptomCourse(
  entries: readonly SymptomEntry[],
  name: SymptomSeriesName,
  range: DateRange,
): SymptomCourse {
  const series = extractSeries(entries, name);
  const loggedRange = { startDate: entries[0]?.date ?? range.startDate, endDate: range.endDate };
  return { name, series, comparison: compareFirstAndLastPeriods(series, loggedRange) };
}
