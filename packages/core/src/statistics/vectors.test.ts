import { expect, it } from 'vitest';

import { calculateRanks } from './vectors';

it('calculateRanks gives equal values the mean of their ranks', () => {
  expect(calculateRanks([10, -1, 2, 10])).toEqual([3.5, 1, 2, 3.5]);
});
