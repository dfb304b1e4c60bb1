import {
  countDaysInRange,
  type DateRange,
  DAYS_PER_WEEK,
  fromDayNumber,
  toDayNumber,
} from '../dates';
import type { Series } from '../statistics';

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

/** Pairs each of `buckets` with the values of `series` in it, or with null when it has none. */
export function aggregateSeries<Bucket extends DateRange>(
  series: Series,
  buckets: readonly Bucket[],
): { bucket: Bucket; values: BucketValues | null }[] {
  let index = 0;
  return buckets.map((bucket) => {
    let count = 0;
    let sum = 0;
    let min = Infinity;
    let max = -Infinity;
    for (
      let point = series[index];
      point && point.date <= bucket.endDate;
      point = series[++index]
    ) {
      if (point.date < bucket.startDate) continue;
      count += 1;
      sum += point.value;
      if (point.value < min) min = point.value;
      if (point.value > max) max = point.value;
    }
    return { bucket, values: count === 0 ? null : { mean: sum / count, min, max } };
  });
}
