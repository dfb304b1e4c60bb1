import { describe, expect, it } from 'vitest';

import { compareDlqiTotals } from './dlqi-change';

describe('compareDlqiTotals', () => {
  it.each([
    { laterTotal: 6, difference: -4, trend: 'better' },
    { laterTotal: 7, difference: -3, trend: 'steady' },
    { laterTotal: 10, difference: 0, trend: 'steady' },
    { laterTotal: 13, difference: 3, trend: 'steady' },
    { laterTotal: 14, difference: 4, trend: 'worse' },
  ])('classifies a difference of $difference as $trend', ({ laterTotal, ...expectedChange }) => {
    expect(compareDlqiTotals(10, laterTotal)).toEqual(expectedChange);
  });
});
