import {
  countDaysInRange,
  type DateRange,
  DAYS_PER_WEEK,
  fromDayNumber,
  toDayNumber,
} from '../dates';
import { type Series, sliceSeries } from '../statistics';

const MAX_DAILY_BUCKET_COUNT = 100;
const MAX_AGGREGATED_BUCKET_COUNT = 54;

export interface BucketValues {
  mean: number;
  min: number;
  max: number;
}

/** Returns 1 for a range that is drawn day by day, and otherwise a multiple of 7. */
export function getDaysPerBucket(range: DateRange): number {
  const dayCount = countDaysInRange(range);
  if (dayCount <= MAX_DAILY_BUCKET_COUNT) return 1;
  return DAYS_PER_WEEK * Math.ceil(dayCount / DAYS_PER_WEEK / MAX_AGGREGATED_BUCKET_COUNT);
}

/** Splits `range` into consecutive buckets, oldest first. Only the oldest can be shorter. */
export function splitRange(range: DateRange): DateRange[] {
  const daysPerBucket = getDaysPerBucket(range);
  const firstDay = toDayNumber(range.startDate);
  const buckets: DateRange[] = [];
  for (let endDay = toDayNumber(range.endDate); endDay >= firstDay; endDay -= daysPerBucket) {
    const startDay = Math.max(firstDay, endDay - daysPerBucket + 1);
    buckets.push({ startDate: fromDayNumber(startDay), endDate: fromDayNumber(endDay) });
  }
  return buckets.reverse();
}

function summarizePoints(points: Series): BucketValues | null {
  if (points.length === 0) return null;
  let sum = 0;
  let min = Infinity;
  let max = -Infinity;
  for (const { value } of points) {
    sum += value;
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return { mean: sum / points.length, min, max };
}

/** Pairs each of `buckets` with the values of `series` in it, or with null when it has none. */
export function aggregateSeries<Bucket extends DateRange>(
  series: Series,
  buckets: readonly Bucket[],
): { bucket: Bucket; values: BucketValues | null }[] {
  return buckets.map((bucket) => ({
    bucket,
    values: summarizePoints(sliceSeries(series, bucket)),
  }));
}
