import { describe, expect, it } from 'vitest';

import { buildSeries, repeatValue } from '../../test/statistics';
import type { DateRange, LocalDate } from '../dates';
import type { ChartLine } from './chart-data';
import { createChartLayout, scaleDate } from './chart-layout';
import { findDateAtPosition } from './date-selection';
import { SYMPTOM_AXIS } from './value-axis';

const TEN_DAYS = { startDate: '2027-01-01', endDate: '2027-01-10' };
const THIRTY_WEEKS = { startDate: '2027-01-01', endDate: '2027-07-29' };

function selectDate(line: ChartLine, range: DateRange, touchedDate: LocalDate): LocalDate | null {
  const layout = createChartLayout(
    { range, axis: SYMPTOM_AXIS, lines: [line] },
    { width: 320, height: 160, fontSize: 12 },
  );
  return findDateAtPosition(line, layout, scaleDate(layout, touchedDate));
}

describe('findDateAtPosition', () => {
  const series = buildSeries('2027-01-01', [1, 9, 3, null, null, null, 7]);

  it('returns the touched day when it has a value', () => {
    expect(selectDate({ series }, TEN_DAYS, '2027-01-03')).toBe('2027-01-03');
  });

  it.each([
    ['2027-01-04', '2027-01-03'],
    ['2027-01-06', '2027-01-07'],
    ['2027-01-10', '2027-01-07'],
  ])('moves a touch on the unlogged %s to %s', (touchedDate, expectedDate) => {
    expect(selectDate({ series }, TEN_DAYS, touchedDate)).toBe(expectedDate);
  });

  it('returns the peak day of an aggregated bucket', () => {
    expect(selectDate({ series }, THIRTY_WEEKS, '2027-01-07')).toBe('2027-01-02');
  });

  it('returns the nearest point of a sparse line in a long range', () => {
    expect(selectDate({ series, isSparse: true }, THIRTY_WEEKS, '2027-01-07')).toBe('2027-01-07');
  });

  it('returns null when every point is outside the range', () => {
    const earlierSeries = buildSeries('2026-12-01', repeatValue(5, 31));

    expect(selectDate({ series: earlierSeries }, TEN_DAYS, '2027-01-01')).toBeNull();
  });
});
