import { describe, expect, it } from 'vitest';

import {
  calculateDlqiSubscales,
  countNotRelevantAnswers,
  getDlqiBand,
  scoreDlqiAnswers,
} from './dlqi-score';

describe('getDlqiBand', () => {
  it.each([
    [0, 'noEffect'],
    [1, 'noEffect'],
    [2, 'small'],
    [5, 'small'],
    [6, 'moderate'],
    [10, 'moderate'],
    [11, 'veryLarge'],
    [20, 'veryLarge'],
    [21, 'extremelyLarge'],
    [30, 'extremelyLarge'],
  ])('maps the total %i to %s', (total, expectedBand) => {
    expect(getDlqiBand(total)).toBe(expectedBand);
  });
});

describe('scoreDlqiAnswers', () => {
  it('scores ten answers of 1 as 10, moderate', () => {
    const answers = [1, 1, 1, 1, 1, 1, 1, 1, 1, 1];

    expect(scoreDlqiAnswers(answers)).toEqual({ total: 10, band: 'moderate' });
  });

  it('counts "Not relevant" as 0', () => {
    const answers = [3, 2, null, null, null, null, null, null, null, null];

    expect(scoreDlqiAnswers(answers).total).toBe(5);
  });
});

describe('countNotRelevantAnswers', () => {
  it('counts null answers and not zeros', () => {
    expect(countNotRelevantAnswers([0, 0, 0, 1, 1, null, null, 0, null, 2])).toBe(3);
  });
});

describe('calculateDlqiSubscales', () => {
  it('sums the items of each sub-scale', () => {
    expect(calculateDlqiSubscales([3, 3, 2, 3, 1, null, 2, 3, 1, 0])).toEqual([
      { subscale: 'symptomsAndFeelings', score: 6, maxScore: 6 },
      { subscale: 'dailyActivities', score: 5, maxScore: 6 },
      { subscale: 'leisure', score: 1, maxScore: 6 },
      { subscale: 'workAndSchool', score: 2, maxScore: 3 },
      { subscale: 'personalRelationships', score: 4, maxScore: 6 },
      { subscale: 'treatment', score: 0, maxScore: 3 },
    ]);
  });
});
