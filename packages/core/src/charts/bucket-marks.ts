import type { LocalDate } from '../dates';
import { aggregateSeries, type BucketValues } from './buckets';
import type { ChartBars } from './chart-data';
import { type ChartLayout, scaleValue } from './chart-layout';
import { createBarPath, createDiamondPath } from './shapes';

const BAR_WIDTH_RATIO = 0.66;

/** Keeps the lowest value of an axis distinct from a day without a value. */
const MIN_BAR_HEIGHT = 2;

/** Returns one bar for each bucket that has a value, as high as its `statistic`. */
export function buildBarPath(
  { series, axis }: ChartBars,
  statistic: keyof BucketValues,
  layout: ChartLayout,
): string {
  const { plot, buckets, dayWidth, daysPerBucket } = layout;
  const width = dayWidth * daysPerBucket * BAR_WIDTH_RATIO;
  return aggregateSeries(series, buckets)
    .map(({ bucket, values }) => {
      if (values === null) return '';
      const top = scaleValue(layout, axis, values[statistic]);
      return createBarPath(
        bucket.x,
        width,
        Math.min(top, plot.bottom - MIN_BAR_HEIGHT),
        plot.bottom,
      );
    })
    .join('');
}

/** Returns one diamond above the plot for each bucket that contains one of `flareDates`. */
export function buildFlarePath(flareDates: readonly LocalDate[], layout: ChartLayout): string {
  const { plot, buckets, dayWidth, daysPerBucket, fontSize } = layout;
  const height = fontSize * 0.75;
  const width = Math.min(height, Math.max(height / 2, dayWidth * daysPerBucket));
  const series = flareDates.map((date) => ({ date, value: 1 }));
  return aggregateSeries(series, buckets)
    .filter(({ values }) => values !== null)
    .map(({ bucket }) => createDiamondPath(bucket.x, plot.top - height, width, height))
    .join('');
}
