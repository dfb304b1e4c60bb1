import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildSeries, repeatValue } from '../../test/statistics';
import { calculatePearsonCorrelation, correlateSeries } from './correlation';

const varyingScores = fc
  .array(
    fc.integer({ min: 0, max: 50 }).map((sum) => sum / 5),
    { minLength: 2, maxLength: 60 },
  )
  .filter((scores) => new Set(scores).size > 1);

describe('calculatePearsonCorrelation', () => {
  it('matches a worked example', () => {
    // The deviations have a dot product of 6 and sums of squares of 10 and 6.
    const coefficient = calculatePearsonCorrelation([1, 2, 3, 4, 5], [2, 4, 5, 4, 5]);

    expect(coefficient).toBeCloseTo(6 / Math.sqrt(60), 14);
  });

  it('returns -1 for any decreasing linear relation', () => {
    fc.assert(
      fc.property(varyingScores, (scores) => {
        const inverted = scores.map((score) => 7 - 3 * score);

        expect(calculatePearsonCorrelation(scores, inverted)).toBeCloseTo(-1, 12);
      }),
    );
  });

  it('never exceeds 1', () => {
    fc.assert(
      fc.property(varyingScores, (scores) => {
        const scaled = scores.map((score) => score * 0.3);

        expect(calculatePearsonCorrelation(scores, scaled)).toBeLessThanOrEqual(1);
      }),
    );
  });

  it.each([
    ['empty inputs', [], []],
    ['constant xValues', [0.2, 0.2, 0.2], [1, 2, 3]],
    ['constant yValues', [1, 2, 3], [0.2, 0.2, 0.2]],
  ])('returns null for %s', (_description, xValues, yValues) => {
    expect(calculatePearsonCorrelation(xValues, yValues)).toBeNull();
  });

  it('rejects inputs of different lengths', () => {
    expect(() => calculatePearsonCorrelation([1, 2], [1, 2, 3])).toThrow('received 2 and 3');
  });
});

describe('correlateSeries', () => {
  const scores = buildSeries('2027-01-01', [1, 2, 3, 4, 5, 6, 7, 8]);

  it('reports not enough data for 6 paired days', () => {
    const stress = buildSeries('2027-01-01', [1, 2, null, 4, 5, null, 7, 8]);

    expect(correlateSeries(stress, scores)).toEqual({ status: 'notEnoughData', pairCount: 6 });
  });

  it('calculates r over 7 days that are paired by date', () => {
    const stress = buildSeries('2027-01-01', [1, 2, null, 4, 5, 6, 7, 8, 0]);

    expect(correlateSeries(stress, scores)).toEqual({
      status: 'calculated',
      pairCount: 7,
      coefficient: 1,
    });
  });

  it('reports no variation when a series is constant on the paired days', () => {
    const stress = buildSeries('2027-01-01', [...repeatValue(3, 8), 9]);

    expect(correlateSeries(stress, scores)).toEqual({ status: 'noVariation', pairCount: 8 });
  });
});
