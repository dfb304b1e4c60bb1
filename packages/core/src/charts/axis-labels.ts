import { addDays, countDaysInRange, type LocalDate } from '../dates';
import type { ValueAxis } from './chart-data';
import { type ChartLayout, scaleDate, scaleValue, type TextPosition } from './chart-layout';

/** The plot width, in font sizes, that three date labels need. */
const THREE_DATE_LABELS_WIDTH_EM = 16;

/** The distance from the vertical centre of a digit to its baseline, in font sizes. */
const BASELINE_OFFSET_EM = 0.35;

export interface ValueLabel extends TextPosition {
  value: number;
}

export interface DateLabel extends TextPosition {
  date: LocalDate;
}

export function listValueLabels(
  axis: ValueAxis,
  side: 'left' | 'right',
  layout: ChartLayout,
): ValueLabel[] {
  const { plot, fontSize } = layout;
  const gap = fontSize * 0.4;
  return axis.ticks.map((value) => ({
    value,
    x: side === 'left' ? plot.left - gap : plot.right + gap,
    y: scaleValue(layout, axis, value) + fontSize * BASELINE_OFFSET_EM,
    textAnchor: side === 'left' ? 'end' : 'start',
  }));
}

/** Labels the first and the last date, and the middle one where it fits. */
export function listDateLabels(layout: ChartLayout): DateLabel[] {
  const { range, plot, fontSize } = layout;
  const dayCount = countDaysInRange(range);
  const y = plot.bottom + fontSize * 1.5;
  const middleDate = addDays(range.startDate, Math.floor(dayCount / 2));

  const first: DateLabel = { date: range.startDate, x: plot.left, y, textAnchor: 'start' };
  const middle: DateLabel = {
    date: middleDate,
    x: scaleDate(layout, middleDate),
    y,
    textAnchor: 'middle',
  };
  const last: DateLabel = { date: range.endDate, x: plot.right, y, textAnchor: 'end' };

  if (dayCount === 1) return [middle];
  const isWideEnough = plot.right - plot.left >= fontSize * THREE_DATE_LABELS_WIDTH_EM;
  return dayCount > 2 && isWideEnough ? [first, middle, last] : [first, last];
}
