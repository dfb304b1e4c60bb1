import { describe, expect, it } from 'vitest';

import { buildDailyEntries, buildSymptomRatings } from '../../test/entries';
import {
  createDiarySimulator,
  type SimulatedTrigger,
  type Simulation,
} from '../../test/simulated-diary';
import type { DailyEntry } from '../entries';
import { findTriggerPatterns } from './find-trigger-patterns';
import type { TriggerField } from './trigger-pattern';

function simulateDiary(overrides: Partial<Simulation> = {}): DailyEntry[] {
  return createDiarySimulator(1)({ dayCount: 200, ...overrides });
}

function buildFieldTrigger(field: TriggerField, lagDays: number, strength = 1): SimulatedTrigger {
  return { getExposure: (entry) => Number(entry[field]), lagDays, strength };
}

function simulateTagTrigger(tag: string, lagDays: number, dayCount = 200): DailyEntry[] {
  const getExposure = (entry: DailyEntry): number => Number(entry.triggerTags.includes(tag));
  return simulateDiary({
    dayCount,
    tagRates: { [tag]: 0.15 },
    triggers: [{ getExposure, lagDays, strength: 1 }],
  });
}

function findFactors(entries: DailyEntry[]): string[] {
  return findTriggerPatterns(entries).map(({ factor }) => factor);
}

describe('findTriggerPatterns with a trigger', () => {
  it('returns the factor and its delay', () => {
    const entries = simulateDiary({ triggers: [buildFieldTrigger('stress', 2)] });

    expect(findTriggerPatterns(entries)).toMatchObject([{ factor: 'stress', lagDays: 2 }]);
  });

  it('counts the paired days as the sample size', () => {
    const entries = simulateDiary({
      missingDayRate: 0,
      triggers: [buildFieldTrigger('stress', 2)],
    });

    expect(findTriggerPatterns(entries)).toMatchObject([{ sampleSize: 198 }]);
  });

  it('measures the effect in score points', () => {
    const entries = simulateDiary({ missingDayRate: 0 }).map((entry, index, diary) => ({
      ...entry,
      ...buildSymptomRatings(diary[index - 1]?.smoked ? 5 : 2),
    }));

    expect(findTriggerPatterns(entries)[0]?.effectSize).toBeCloseTo(3, 0);
  });

  it('returns an effect that ends after one day', () => {
    const getStress = (dayIndex: number): number => (7 * dayIndex ** 2 + 3 * dayIndex) % 11;
    const entries = buildDailyEntries('2026-01-01', 60, (dayIndex) => ({
      stress: getStress(dayIndex),
      ...buildSymptomRatings(dayIndex < 2 ? 5 : getStress(dayIndex - 2)),
    }));

    expect(findTriggerPatterns(entries)).toMatchObject([{ factor: 'stress', lagDays: 2 }]);
  });

  it('returns a negative effect when less sleep raises the score', () => {
    const entries = simulateDiary({ triggers: [buildFieldTrigger('sleepHours', 1, -1)] });

    expect(findTriggerPatterns(entries)[0]?.effectSize).toBeLessThan(0);
  });

  it('omits a factor that only correlates with the trigger', () => {
    const entries = simulateDiary({
      dayCount: 365,
      triggers: [buildFieldTrigger('sleepHours', 1, -1)],
    });

    expect(findFactors(entries)).toEqual(['sleepHours']);
  });

  it('returns independent triggers, strongest first', () => {
    const triggers = [buildFieldTrigger('stress', 1, 0.5), buildFieldTrigger('smoked', 3, 1)];

    expect(findFactors(simulateDiary({ dayCount: 365, triggers }))).toEqual(['smoked', 'stress']);
  });

  it.each(['alcoholUnits', 'smoked'] as const)(
    'never returns %s as lowering the score',
    (field) => {
      const entries = simulateDiary({ triggers: [buildFieldTrigger(field, 1, -1)] });

      expect(findFactors(entries)).toEqual([]);
    },
  );

  it('distinguishes a tag from the field of the same name', () => {
    const patterns = findTriggerPatterns(simulateTagTrigger('smoked', 1));

    expect(patterns).toMatchObject([{ source: 'tag', factor: 'smoked' }]);
  });

  it('finds an infection three weeks before the flare in a long diary', () => {
    const patterns = findTriggerPatterns(simulateTagTrigger('infection', 21));

    expect(patterns).toMatchObject([{ factor: 'infection', lagDays: 21 }]);
  });

  it('searches no long delay in an 8-week diary', () => {
    expect(findFactors(simulateTagTrigger('sunburn', 10, 56))).toEqual([]);
  });

  it('does not depend on the order of the entries', () => {
    const entries = simulateDiary({ triggers: [buildFieldTrigger('stress', 2)] });

    expect(findTriggerPatterns(entries.toReversed())).toEqual(findTriggerPatterns(entries));
  });

  it('ignores entries before the latest 365 days', () => {
    const oldEntries = simulateDiary({ triggers: [buildFieldTrigger('stress', 2)] });

    expect(findFactors([...oldEntries, ...buildDailyEntries('2028-01-01', 30)])).toEqual([]);
  });
});

describe('findTriggerPatterns without a trigger', () => {
  it('returns nothing for an empty diary', () => {
    expect(findTriggerPatterns([])).toEqual([]);
  });

  it('returns nothing below the minimum entry count', () => {
    const entries = simulateDiary()
      .slice(0, 20)
      .map((entry) => ({ ...entry, ...buildSymptomRatings(Number(entry.stress)) }));

    expect(findFactors(entries)).toEqual([]);
  });

  it('returns nothing when the symptoms are constant', () => {
    const entries = simulateDiary().map((entry) => ({ ...entry, ...buildSymptomRatings(3) }));

    expect(findFactors(entries)).toEqual([]);
  });

  it('returns nothing when only one weekday is logged', () => {
    const entries = simulateDiary({ dayCount: 365, missingDayRate: 0 });

    expect(findFactors(entries.filter((_, index) => index % 7 === 0))).toEqual([]);
  });

  it('does not read an unanswered field as 0', () => {
    const entries = simulateDiary().map((entry) => ({
      ...entry,
      ...buildSymptomRatings(entry.smoked ? 8 : 2),
      sleepHours: entry.smoked ? null : entry.sleepHours,
      smoked: null,
    }));

    expect(findFactors(entries)).toEqual([]);
  });

  it('ignores a drift that stress and symptoms share', () => {
    expect(findFactors(simulateDiary({ getDrift: (progress) => 3 - 6 * progress }))).toEqual([]);
  });

  it('ignores a weekend rise that alcohol and symptoms share', () => {
    expect(findFactors(simulateDiary({ weekendSeverity: 3 }))).toEqual([]);
  });

  it('ignores one sudden flare after one use of a tag', () => {
    const entries = buildDailyEntries('2026-01-01', 112, (dayIndex) => ({
      ...buildSymptomRatings(dayIndex < 51 ? 1 : Math.max(1, 60 - dayIndex)),
      triggerTags: [10, 50, 80, 100].includes(dayIndex) ? ['sunburn'] : [],
    }));

    expect(findFactors(entries)).toEqual([]);
  });
});
