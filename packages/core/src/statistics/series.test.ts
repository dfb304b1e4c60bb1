import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildSeries } from '../../test/statistics';
import { addDays, isDateInRange } from '../dates';
import {
  calculateMean,
  countYesDays,
  findAdjacentDates,
  findPeak,
  findValue,
  sliceSeries,
} from './series';

describe('sliceSeries', () => {
  it('includes both ends of the range', () => {
    const series = buildSeries('2027-01-01', [1, 2, 3, 4]);

    const slice = sliceSeries(series, { startDate: '2027-01-02', endDate: '2027-01-03' });

    expect(slice).toEqual(buildSeries('2027-01-02', [2, 3]));
  });

  it('equals a filter by date for any series and range', () => {
    const dates = fc.integer({ min: -3, max: 15 }).map((offset) => addDays('2027-01-01', offset));
    fc.assert(
      fc.property(
        fc.array(fc.option(fc.nat(10))),
        fc.record({ startDate: dates, endDate: dates }),
        (values, range) => {
          const series = buildSeries('2027-01-01', values);

          expect(sliceSeries(series, range)).toEqual(
            series.filter((point) => isDateInRange(point.date, range)),
          );
        },
      ),
    );
  });
});

describe('findValue', () => {
  it.each([
    ['2027-01-01', 0],
    ['2027-01-02', null],
  ])('reads %s of a series with a 0 and a gap as %s', (date, expectedValue) => {
    expect(findValue(buildSeries('2027-01-01', [0, null, 3]), date)).toBe(expectedValue);
  });
});

describe('countYesDays', () => {
  it('counts neither no nor unanswered days', () => {
    expect(countYesDays(buildSeries('2027-01-01', [1, 0, null, 1]))).toBe(2);
  });
});

describe('calculateMean', () => {
  it('divides by the days that have a value', () => {
    expect(calculateMean(buildSeries('2027-01-01', [2, null, 5]))).toBe(3.5);
  });

  it('returns null for an empty series', () => {
    expect(calculateMean([])).toBeNull();
  });
});

describe('findPeak', () => {
  it('returns the earliest of the highest points', () => {
    const peak = findPeak(buildSeries('2027-01-01', [3, 8, 5, 8]));

    expect(peak).toEqual({ date: '2027-01-02', value: 8 });
  });

  it('returns null for an empty series', () => {
    expect(findPeak([])).toBeNull();
  });
});

describe('findAdjacentDates', () => {
  it('skips days without a value', () => {
    const series = buildSeries('2027-01-01', [1, null, 3, null, 5]);

    expect(findAdjacentDates(series, '2027-01-03')).toEqual({
      previousDate: '2027-01-01',
      nextDate: '2027-01-05',
    });
  });
});
