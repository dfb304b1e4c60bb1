export { getDaysPerBucket } from './buckets';
export type {
  ChartBand,
  ChartBars,
  ChartData,
  ChartEvent,
  ChartLine,
  ValueAxis,
} from './chart-data';
export { buildChartGeometry, type ChartGeometry } from './chart-geometry';
export { type ChartLayout, scaleDate, scaleValue, type TextPosition } from './chart-layout';
export { findDateAtPosition } from './date-selection';
export type { LineGeometry } from './line-geometry';
export { buildMonthGeometry } from './month-geometry';
export { getSeriesAxis, SYMPTOM_AXIS, YES_NO_AXIS } from './value-axis';
