import { describe, expect, it } from 'vitest';

import { buildSeries, repeatValue } from '../../test/statistics';
import { compareFirstAndLastPeriods, getTrend } from './period-comparison';

const FOUR_WEEKS = { startDate: '2027-01-01', endDate: '2027-01-28' };

describe('compareFirstAndLastPeriods', () => {
  it('averages the first and the last 14 days and ignores the days between', () => {
    const series = buildSeries('2027-01-01', [
      ...repeatValue(6, 14),
      10,
      10,
      ...repeatValue(3, 14),
    ]);

    const comparison = compareFirstAndLastPeriods(series, {
      startDate: '2027-01-01',
      endDate: '2027-01-30',
    });

    expect(comparison).toEqual({
      earlier: { range: { startDate: '2027-01-01', endDate: '2027-01-14' }, mean: 6, dayCount: 14 },
      later: { range: { startDate: '2027-01-17', endDate: '2027-01-30' }, mean: 3, dayCount: 14 },
    });
  });

  it('returns null when the periods share a day', () => {
    const series = buildSeries('2027-01-01', repeatValue(5, 27));

    expect(compareFirstAndLastPeriods(series, { ...FOUR_WEEKS, endDate: '2027-01-27' })).toBeNull();
  });

  it('accepts a period with 7 logged days', () => {
    const series = buildSeries('2027-01-01', repeatValue(5, 21));

    expect(compareFirstAndLastPeriods(series, FOUR_WEEKS)?.later.dayCount).toBe(7);
  });

  it.each([
    ['earlier', buildSeries('2027-01-09', repeatValue(5, 20))],
    ['later', buildSeries('2027-01-01', repeatValue(5, 20))],
  ])('returns null when the %s period has 6 logged days', (_period, series) => {
    expect(compareFirstAndLastPeriods(series, FOUR_WEEKS)).toBeNull();
  });
});

describe('getTrend', () => {
  it.each([
    [5, 4, 'lower'],
    [5, 4.2, 'steady'],
    [5, 5.8, 'steady'],
    [5, 6, 'higher'],
    [3.6, 4.6, 'higher'],
    [5.56, 4.64, 'lower'],
  ])('classifies %d to %d as %s', (earlierValue, laterValue, expectedTrend) => {
    const series = buildSeries('2027-01-01', [
      ...repeatValue(earlierValue, 14),
      ...repeatValue(laterValue, 14),
    ]);

    const comparison = compareFirstAndLastPeriods(series, FOUR_WEEKS);

    expect(comparison && getTrend(comparison)).toBe(expectedTrend);
  });
});
