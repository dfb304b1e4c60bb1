import { addDays, type DateRange, isDateInRange, type LocalDate } from '../dates';

export interface SeriesPoint {
  date: LocalDate;
  value: number;
}

/** Oldest first. A day without a value has no point. */
export type Series = readonly SeriesPoint[];

export function sliceSeries(series: Series, range: DateRange): Series {
  return series.filter((point) => isDateInRange(point.date, range));
}

/** Moves each point `dayCount` days later. */
export function shiftSeries(series: Series, dayCount: number): Series {
  if (dayCount === 0) return series;
  return series.map((point) => ({ date: addDays(point.date, dayCount), value: point.value }));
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
