import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildSeries } from '../../test/statistics';
import { getTrailingRange, listDatesInRange } from '../dates';
import { aggregateSeries, getDaysPerBucket, splitRange } from './buckets';

describe('getDaysPerBucket', () => {
  it.each([
    [56, 1],
    [100, 1],
    [101, 7],
    [365, 7],
    [3653, 70],
  ])('splits %d days into buckets of %d', (dayCount, expectedDaysPerBucket) => {
    expect(getDaysPerBucket(getTrailingRange('2027-01-09', dayCount))).toBe(expectedDaysPerBucket);
  });
});

describe('splitRange', () => {
  it('covers each date of any range exactly once', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 1000 }), (dayCount) => {
        const range = getTrailingRange('2027-01-09', dayCount);

        expect(splitRange(range).flatMap(listDatesInRange)).toEqual(listDatesInRange(range));
      }),
    );
  });
});

describe('aggregateSeries', () => {
  const bucket = { startDate: '2027-01-02', endDate: '2027-01-05' };

  it('returns the mean, minimum and maximum of the points inside a bucket', () => {
    const series = buildSeries('2027-01-01', [10, 1, null, 2, 9, 0]);

    expect(aggregateSeries(series, [bucket])).toEqual([
      { bucket, values: { mean: 4, min: 1, max: 9 } },
    ]);
  });

  it('returns null for a bucket without points', () => {
    const series = buildSeries('2027-01-06', [5]);

    expect(aggregateSeries(series, [bucket])).toEqual([{ bucket, values: null }]);
  });
});
