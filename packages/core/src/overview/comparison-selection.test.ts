import { describe, expect, it } from 'vitest';

import { type AnswerCounts, getDefaultComparison } from './comparison-selection';

const NO_ANSWERS: AnswerCounts = {
  mood: 0,
  stress: 0,
  sleepHours: 0,
  sleepQuality: 0,
  alcoholUnits: 0,
  exerciseMinutes: 0,
  smoked: 0,
};

describe('getDefaultComparison', () => {
  it('compares stress with the same-day score when nothing is answered', () => {
    expect(getDefaultComparison(NO_ANSWERS)).toEqual({
      source: 'field',
      factor: 'stress',
      symptom: 'symptomScore',
      lagDays: 0,
    });
  });

  it('prefers stress once it has 7 answers', () => {
    expect(getDefaultComparison({ ...NO_ANSWERS, stress: 7, mood: 50 }).factor).toBe('stress');
  });

  it('chooses the most answered factor while none has 7 answers', () => {
    expect(getDefaultComparison({ ...NO_ANSWERS, stress: 2, alcoholUnits: 5 }).factor).toBe(
      'alcoholUnits',
    );
  });
});
