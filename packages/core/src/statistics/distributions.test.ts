import fc from 'fast-check';
import { normal, studentt } from 'jstat';
import { describe, expect, it } from 'vitest';

import { calculateNormalQuantile, calculateStudentTail } from './distributions';

it('calculateNormalQuantile is within 0.00045 of jStat', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 9999 }), (count) => {
      const probability = count / 10_000;
      const error = calculateNormalQuantile(probability) - normal.inv(probability, 0, 1);

      expect(Math.abs(error)).toBeLessThan(0.00045);
    }),
  );
});

describe('calculateStudentTail', () => {
  it('agrees with jStat to five significant digits, far into the tail', () => {
    const hundredths = fc.integer({ min: 0, max: 3000 });
    fc.assert(
      fc.property(hundredths, fc.integer({ min: 1, max: 365 }), (count, degreesOfFreedom) => {
        const expectedTail = studentt.sf(count / 100, degreesOfFreedom);

        expect(calculateStudentTail(count / 100, degreesOfFreedom) / expectedTail).toBeCloseTo(
          1,
          5,
        );
      }),
      { numRuns: 2000 },
    );
  });

  it('returns 0 for the infinite statistic of a perfect fit', () => {
    expect(calculateStudentTail(Infinity, 20)).toBeCloseTo(0, 100);
  });
});
