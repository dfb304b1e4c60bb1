import { describe, expect, it } from 'vitest';

import { buildDailyEntries, buildSymptomRatings } from '../../test/entries';
import { buildSummaryRecords } from '../../test/summary';
import type { DailyEntry } from '../entries';
import { summarizeSymptoms } from './symptom-summary';

function summarizeDays(days: Partial<DailyEntry>[]) {
  const entries = buildDailyEntries('2026-11-15', days.length, (dayIndex) => days[dayIndex]!);
  return summarizeSymptoms(buildSummaryRecords({ entries }))!;
}

describe('summarizeSymptoms', () => {
  it('returns null without entries', () => {
    expect(summarizeSymptoms(buildSummaryRecords())).toBeNull();
  });

  it('averages a symptom over the logged days only', () => {
    const { ratings } = summarizeDays([{ redness: 2 }, { redness: 7 }]);

    expect(ratings[0]).toMatchObject({ name: 'redness', mean: 4.5 });
  });

  it('returns the peak with its date', () => {
    const { ratings } = summarizeDays([{ redness: 2 }, { redness: 7 }, { redness: 3 }]);

    expect(ratings[0]?.peak).toEqual({ date: '2026-11-16', value: 7 });
  });

  it('compares the first and the last 14 days', () => {
    const days = Array.from({ length: 56 }, (_, index) => buildSymptomRatings(index < 14 ? 6 : 2));

    expect(summarizeDays(days).score.comparison).toMatchObject({
      earlier: { mean: 6 },
      later: { mean: 2 },
    });
  });

  it('has no comparison when the last 14 days are not logged', () => {
    const days = Array.from({ length: 30 }, () => ({}));

    expect(summarizeDays(days).score.comparison).toBeNull();
  });

  it('counts a high score and a swollen joint as flare days', () => {
    const { flareDates } = summarizeDays([buildSymptomRatings(6), {}, { jointSwelling: true }]);

    expect(flareDates).toEqual(['2026-11-15', '2026-11-17']);
  });

  it('lists the most often swollen joint first', () => {
    const { swollenJoints } = summarizeDays([
      { jointSwelling: true, swollenJoints: ['left.wrist', 'right.knee'] },
      { jointSwelling: true, swollenJoints: ['right.knee'] },
    ]);

    expect(swollenJoints).toEqual([
      { value: 'right.knee', count: 2 },
      { value: 'left.wrist', count: 1 },
    ]);
  });

  it('separates the latest high-impact sites from earlier ones', () => {
    const { highImpactSites } = summarizeDays([
      { highImpactSites: ['scalp', 'face'] },
      { highImpactSites: ['scalp'] },
      { highImpactSites: null },
    ]);

    expect(highImpactSites).toEqual({
      date: '2026-11-16',
      currentSites: ['scalp'],
      earlierSites: ['face'],
    });
  });
});
