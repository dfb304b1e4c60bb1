import { describe, expect, it } from 'vitest';

import { compareSymptomSums, getDlqiRanges, type SymptomSums } from './treatment-comparison';

const PERIOD = { startDate: '2027-01-11', endDate: '2027-01-31' };

function buildSums(dayCount: number, skinRating: number, jointRating: number): SymptomSums {
  const skinSum = skinRating * dayCount;
  const skinSums = { redness: skinSum, scaling: skinSum, itching: skinSum, skinPain: skinSum };
  return { range: PERIOD, dayCount, ...skinSums, jointPain: jointRating * dayCount };
}

describe('compareSymptomSums', () => {
  it('returns the means of the symptom score, the skin and joint pain', () => {
    expect(compareSymptomSums(buildSums(7, 7, 2), buildSums(21, 2, 7))).toMatchObject([
      { seriesName: 'symptomScore', earlier: { mean: 6 }, later: { mean: 3 } },
      { seriesName: 'skinScore', earlier: { mean: 7 }, later: { mean: 2 } },
      { seriesName: 'jointPain', earlier: { mean: 2 }, later: { mean: 7 } },
    ]);
  });

  it('is empty with 6 logged days before the start', () => {
    expect(compareSymptomSums(buildSums(6, 7, 2), buildSums(21, 2, 7))).toEqual([]);
  });
});

describe('getDlqiRanges', () => {
  it('counts the start date as earlier', () => {
    expect(getDlqiRanges(PERIOD)).toEqual({
      earlier: { startDate: '2026-11-16', endDate: '2027-01-11' },
      later: { startDate: '2027-01-12', endDate: '2027-01-31' },
    });
  });
});
