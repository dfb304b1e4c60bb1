import { describe, expect, it } from 'vitest';

import { getDateInterval } from './date-interval';

describe('getDateInterval', () => {
  it.each([
    ['2026-03-01', '2026-03-01', []],
    ['2026-03-01', '2026-03-07', ['6 day']],
    ['2026-03-01', '2026-04-26', ['8 week']],
    ['2026-03-01', '2026-06-23', ['16 week', '2 day']],
    ['2026-01-31', '2026-07-02', ['5 month', '2 day']],
    ['2024-02-29', '2026-05-01', ['2 year', '2 month']],
  ])('splits %s to %s into %j', (startDate, endDate, expected) => {
    const parts = getDateInterval(startDate, endDate);

    expect(parts.map(({ count, unit }) => `${count} ${unit}`)).toEqual(expected);
  });
});
