import { countDaysBetween, countDaysInRange, type DateRange, type LocalDate } from '../dates';
import { getDaysPerBucket, splitRange } from './buckets';
import type { ChartData, ValueAxis } from './chart-data';

/** The mean advance of a character, in font sizes. SVG text cannot be measured before it is drawn. */
export const CHARACTER_WIDTH_EM = 0.58;

export interface ChartSize {
  width: number;
  height: number;
  /** The size of the labels. Margins and markers scale with it. */
  fontSize: number;
}

interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** The attributes of an SVG `text` element: `y` is the baseline. */
export interface TextPosition {
  x: number;
  y: number;
  textAnchor: 'start' | 'middle' | 'end';
}

export interface ChartLayout {
  range: DateRange;
  plot: PlotArea;
  fontSize: number;
  dayWidth: number;
  /** Above 1, each point of a daily line is the mean of this many days. */
  daysPerBucket: number;
  /** `x` is the centre of the bucket. */
  buckets: (DateRange & { x: number })[];
}

function getAxisMargin(axis: ValueAxis, fontSize: number): number {
  // The minimum leaves room for "Yes" on a yes/no axis.
  const characterCount = Math.max(3, String(axis.max).length);
  return (characterCount * CHARACTER_WIDTH_EM + 0.5) * fontSize;
}

export function createChartLayout(data: ChartData, size: ChartSize): ChartLayout {
  const { range, axis, bars, flareDates } = data;
  const { width, height, fontSize } = size;
  const plot = {
    left: getAxisMargin(axis, fontSize),
    right: width - (bars ? getAxisMargin(bars.axis, fontSize) : fontSize / 2),
    top: fontSize * (flareDates?.length ? 1.4 : 0.7),
    bottom: height - fontSize * 1.9,
  };
  const dayWidth = (plot.right - plot.left) / countDaysInRange(range);
  const buckets = splitRange(range).map((bucket) => {
    const centerDay =
      countDaysBetween(range.startDate, bucket.startDate) + countDaysInRange(bucket) / 2;
    return { ...bucket, x: plot.left + centerDay * dayWidth };
  });
  return { range, plot, fontSize, dayWidth, daysPerBucket: getDaysPerBucket(range), buckets };
}

/** Returns the x coordinate of the middle of `date`. */
export function scaleDate({ range, plot, dayWidth }: ChartLayout, date: LocalDate): number {
  return plot.left + (countDaysBetween(range.startDate, date) + 0.5) * dayWidth;
}

/** Returns the y coordinate of `value` on `axis`. */
export function scaleValue({ plot }: ChartLayout, axis: ValueAxis, value: number): number {
  return plot.bottom - ((value - axis.min) / (axis.max - axis.min)) * (plot.bottom - plot.top);
}
