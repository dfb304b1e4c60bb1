import type { DateRange, LocalDate } from '../dates';

export interface SeriesPoint {
  date: LocalDate;
  value: number;
}

/** Oldest first. A day without a value has no point. */
export type Series = readonly SeriesPoint[];

/** A binary search for the number of points before `date`, or on it too if `isInclusive`. */
function countPointsBefore(series: Series, date: LocalDate, isInclusive: boolean): number {
  let low = 0;
  let high = series.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const middleDate = series[middle]?.date ?? date;
    if (isInclusive ? middleDate <= date : middleDate < date) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function sliceSeries(series: Series, { startDate, endDate }: DateRange): Series {
  return series.slice(
    countPointsBefore(series, startDate, false),
    countPointsBefore(series, endDate, true),
  );
}

/** Returns the dates of `series` directly before and after `date`. */
export function findAdjacentDates(
  series: Series,
  date: LocalDate,
): { previousDate: LocalDate | null; nextDate: LocalDate | null } {
  return {
    previousDate: series[countPointsBefore(series, date, false) - 1]?.date ?? null,
    nextDate: series[countPointsBefore(series, date, true)]?.date ?? null,
  };
}

/** Returns the value on `date`; of several, the last. */
export function findValue(series: Series, date: LocalDate): number | null {
  return sliceSeries(series, { startDate: date, endDate: date }).at(-1)?.value ?? null;
}

/** Counts the days on which a yes/no series is yes. */
export function countYesDays(series: Series): number {
  return series.filter((point) => point.value === 1).length;
}

export function calculateMean(series: Series): number | null {
  if (series.length === 0) return null;
  return series.reduce((sum, point) => sum + point.value, 0) / series.length;
}

/** Returns the point with the highest value; of equal points, the earliest. */
export function findPeak(series: Series): SeriesPoint | null {
  if (series.length === 0) return null;
  return series.reduce((peak, point) => (point.value > peak.value ? point : peak));
}
