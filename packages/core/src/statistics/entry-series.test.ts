import { describe, expect, it } from 'vitest';

import { buildDailyEntry } from '../../test/entries';
import type { DailyEntry } from '../entries';
import { extractSeries, type SeriesName } from './entry-series';

const SKIN_ONLY_DAY = { redness: 7, scaling: 7, itching: 7, skinPain: 7, jointPain: 0 };

describe('extractSeries', () => {
  it.each<[SeriesName, Partial<DailyEntry>, number]>([
    ['symptomScore', SKIN_ONLY_DAY, 5.6],
    ['skinScore', SKIN_ONLY_DAY, 7],
    ['jointPain', SKIN_ONLY_DAY, 0],
    ['sleepHours', { sleepHours: 7.5 }, 7.5],
    ['smoked', { smoked: true }, 1],
    ['smoked', { smoked: false }, 0],
    ['highImpactSites', { highImpactSites: ['scalp', 'nails'] }, 2],
  ])('reads %s of %j as %d', (name, overrides, expectedValue) => {
    const entry = buildDailyEntry(overrides);

    expect(extractSeries([entry], name)).toEqual([{ date: entry.date, value: expectedValue }]);
  });

  it('has no point for untouched sleep', () => {
    expect(extractSeries([buildDailyEntry({ sleepHours: null })], 'sleepHours')).toEqual([]);
  });
});
