import type { TriggerPattern } from '@psolace/core/triggers';

import { describeTriggerPattern, getMedicineWarning } from './describe-trigger-pattern';

const EFFECT = { lagDays: 2, effectSize: 1.1, sampleSize: 80 };
const STRESS_PATTERN = { ...EFFECT, source: 'field', factor: 'stress' } satisfies TriggerPattern;

describe('describeTriggerPattern', () => {
  it('states the amount, the delay and the kind of day', () => {
    expect(describeTriggerPattern(STRESS_PATTERN)).toBe(
      'Your symptoms tend to be about 1 point higher two days after a stressful day.',
    );
  });

  it.each([
    [0.2, 'slightly higher'],
    [0.6, 'about half a point higher'],
    [1.4, 'about 1.5 points higher'],
  ])('describes an effectSize of %d as "%s"', (effectSize, expectedText) => {
    expect(describeTriggerPattern({ ...STRESS_PATTERN, effectSize })).toContain(expectedText);
  });

  it.each([
    [0, 'higher on a'],
    [7, 'a week after'],
    [12, 'about 12 days after'],
  ])('describes a lagDays of %d as "%s"', (lagDays, expectedText) => {
    expect(describeTriggerPattern({ ...STRESS_PATTERN, lagDays })).toContain(expectedText);
  });

  it('describes a negative effect as higher symptoms after less of the factor', () => {
    const sentence = describeTriggerPattern({
      ...STRESS_PATTERN,
      factor: 'sleepHours',
      effectSize: -1,
    });

    expect(sentence).toContain('about 1 point higher two days after a day with less sleep');
  });

  it('describes a tag that is spelled like a field as a tag', () => {
    expect(describeTriggerPattern({ ...STRESS_PATTERN, source: 'tag' })).toContain(
      'tagged “stress”',
    );
  });
});

describe('getMedicineWarning', () => {
  it.each(['new medicine', 'ibuprofen'])('warns against stopping for the tag "%s"', (factor) => {
    expect(getMedicineWarning({ ...EFFECT, source: 'tag', factor })).toMatch(
      /not stop .* without asking your doctor/,
    );
  });

  it('returns null for a preset tag that is not a medicine', () => {
    expect(getMedicineWarning({ ...EFFECT, source: 'tag', factor: 'sunburn' })).toBeNull();
  });
});
