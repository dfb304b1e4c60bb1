import { expect, it } from 'vitest';

import { countDaysInRange, getTrailingRange, isDateInRange, listDatesInRange } from './date-range';

it('lists both ends of a trailing range', () => {
  expect(listDatesInRange(getTrailingRange('2027-01-01', 3))).toEqual([
    '2026-12-30',
    '2026-12-31',
    '2027-01-01',
  ]);
});

it('counts no days in a range that ends before it starts', () => {
  expect(countDaysInRange({ startDate: '2027-01-09', endDate: '2027-01-01' })).toBe(0);
});

it.each([
  ['2026-12-31', false],
  ['2027-01-01', true],
  ['2027-01-09', true],
  ['2027-01-10', false],
])('isDateInRange(%s) is %s for 1 to 9 January', (date, expected) => {
  expect(isDateInRange(date, { startDate: '2027-01-01', endDate: '2027-01-09' })).toBe(expected);
});
