import { describe, expect, it } from 'vitest';

import { buildDailyEntry, buildSymptomRatings } from '../../test/entries';
import {
  calculateSkinScore,
  calculateSymptomScore,
  getFlareReason,
  getSeverityLevel,
} from './symptom-score';

const RATINGS = { redness: 7, scaling: 6, itching: 8, skinPain: 5, jointPain: 4 };

it('calculateSymptomScore returns the mean of the five symptoms', () => {
  expect(calculateSymptomScore(RATINGS)).toBe(6);
});

it('calculateSkinScore leaves out joint pain', () => {
  expect(calculateSkinScore(RATINGS)).toBe(6.5);
});

describe('getFlareReason', () => {
  it('returns symptomScore at the threshold', () => {
    expect(getFlareReason(buildDailyEntry(RATINGS))).toBe('symptomScore');
  });

  it('returns null just below the threshold', () => {
    expect(getFlareReason(buildDailyEntry({ ...RATINGS, jointPain: 3 }))).toBeNull();
  });

  it('returns jointSwelling for a swollen joint at any lower score', () => {
    expect(getFlareReason({ ...buildSymptomRatings(0), jointSwelling: true })).toBe(
      'jointSwelling',
    );
  });
});

it.each([
  [1.8, 0],
  [2, 1],
  [3.8, 1],
  [4, 2],
  [5.8, 2],
  [6, 3],
  [7.8, 3],
  [8, 4],
  [10, 4],
])('getSeverityLevel(%d) is %i', (score, expectedLevel) => {
  expect(getSeverityLevel(score)).toBe(expectedLevel);
});
