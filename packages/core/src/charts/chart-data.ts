import type { DateRange, LocalDate } from '../dates';
import type { Series } from '../statistics';

export interface ValueAxis {
  min: number;
  max: number;
  ticks: readonly number[];
  /** The values 1 and 0 stand for yes and no. */
  isYesNo?: boolean;
}

export interface ChartLine {
  series: Series;
  /**
   * Marks values that are not recorded daily, such as DLQI totals. Their points are connected
   * across the days between them and are never aggregated.
   */
  isSparse?: boolean;
}

/** Bars are drawn behind the lines, against an axis of their own on the right. */
export interface ChartBars {
  series: Series;
  axis: ValueAxis;
}

/** A labelled vertical rule, such as the start of a treatment. */
export interface ChartEvent {
  date: LocalDate;
  label: string;
}

/** A horizontal stripe between two values of the axis. */
export interface ChartBand {
  min: number;
  max: number;
}

/** What a chart shows. Points, flare dates and events outside `range` are not drawn. */
export interface ChartData<Line extends ChartLine = ChartLine, Band extends ChartBand = ChartBand> {
  range: DateRange;
  axis: ValueAxis;
  lines: readonly Line[];
  bars?: ChartBars;
  bands?: readonly Band[];
  /** Oldest first. */
  flareDates?: readonly LocalDate[];
  events?: readonly ChartEvent[];
}
