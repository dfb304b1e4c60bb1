import { describe, expect, it } from 'vitest';

import { buildDailyEntry, buildSymptomRatings } from '../../test/entries';
import type { LocalDate } from '../dates';
import type { DailyEntry } from '../entries';
import { findFlareEpisodes, listFlareDates } from './flare-episodes';

function buildScoredEntry(date: LocalDate, score: number, jointSwelling = false): DailyEntry {
  return buildDailyEntry({ date, ...buildSymptomRatings(score), jointSwelling });
}

describe('listFlareDates', () => {
  it('lists days with a score of 6 or with joint swelling', () => {
    const entries = [
      buildScoredEntry('2027-01-01', 6),
      buildScoredEntry('2027-01-02', 5),
      buildScoredEntry('2027-01-03', 1, true),
    ];

    expect(listFlareDates(entries)).toEqual(['2027-01-01', '2027-01-03']);
  });
});

describe('findFlareEpisodes', () => {
  it('joins flare days with 2 other days between them', () => {
    const entries = [
      buildScoredEntry('2027-01-01', 8),
      buildScoredEntry('2027-01-02', 2),
      buildScoredEntry('2027-01-04', 6),
    ];

    expect(findFlareEpisodes(entries)).toEqual([
      {
        startDate: '2027-01-01',
        endDate: '2027-01-04',
        flareDayCount: 2,
        peakScore: 8,
        reasons: ['symptomScore'],
      },
    ]);
  });

  it('separates flare days with 3 other days between them', () => {
    const entries = [buildScoredEntry('2027-01-01', 7), buildScoredEntry('2027-01-05', 7)];

    expect(findFlareEpisodes(entries)).toHaveLength(2);
  });

  it('collects the distinct reasons of an episode', () => {
    const entries = [
      buildScoredEntry('2027-01-01', 2, true),
      buildScoredEntry('2027-01-02', 7),
      buildScoredEntry('2027-01-03', 2, true),
    ];

    expect(findFlareEpisodes(entries)[0]?.reasons).toEqual(['jointSwelling', 'symptomScore']);
  });

  it('gives both reasons for a high score with a swollen joint', () => {
    const entries = [buildScoredEntry('2027-01-01', 7, true)];

    expect(findFlareEpisodes(entries)[0]?.reasons).toEqual(['symptomScore', 'jointSwelling']);
  });

  it('returns no episode for calm days', () => {
    expect(findFlareEpisodes([buildScoredEntry('2027-01-01', 5)])).toEqual([]);
  });
});
