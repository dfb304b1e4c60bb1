import { addDays, isDateInRange, type LocalDate } from '../dates';
import { findAdjacentDates, findPeak, findValue, type Series, sliceSeries } from '../statistics';
import type { ChartLine } from './chart-data';
import { type ChartLayout, scaleDate } from './chart-layout';

function findNearestDate(series: Series, layout: ChartLayout, x: number): LocalDate | null {
  const { range, plot, dayWidth } = layout;
  const date = addDays(range.startDate, Math.floor((x - plot.left) / dayWidth));
  if (findValue(series, date) !== null) return date;

  const { previousDate, nextDate } = findAdjacentDates(series, date);
  if (previousDate === null || nextDate === null) return previousDate ?? nextDate;
  const midpointX = (scaleDate(layout, previousDate) + scaleDate(layout, nextDate)) / 2;
  return x < midpointX ? previousDate : nextDate;
}

/**
 * Returns the date that a touch at `x` selects: the nearest one with a value. On an aggregated line
 * it is the highest day of that date's bucket, so that a visible peak can be opened.
 */
export function findDateAtPosition(
  line: ChartLine,
  layout: ChartLayout,
  x: number,
): LocalDate | null {
  const series = sliceSeries(line.series, layout.range);
  const nearestDate = findNearestDate(series, layout, x);
  if (nearestDate === null || line.isSparse) return nearestDate;

  const bucket = layout.buckets.find((candidate) => isDateInRange(nearestDate, candidate));
  return (bucket && findPeak(sliceSeries(series, bucket))?.date) ?? null;
}
