import type { DailyEntry } from '@psolace/core/entries';
import type { FactorSelection } from '@psolace/core/overview';
import { buildDailyEntries } from '@psolace/core/testing/entries';
import { buildSeries } from '@psolace/core/testing/statistics';
import { openTestDatabase } from '@test/test-diary';

import { dailyEntries } from '@/db/schema';

import { getFactorSeries } from './entry-series';

const RANGE = { startDate: '2027-01-01', endDate: '2027-01-03' };

async function readSeries(selection: FactorSelection, days: Partial<DailyEntry>[]) {
  const database = await openTestDatabase();
  const entries = buildDailyEntries(RANGE.startDate, days.length, (dayIndex) => days[dayIndex]!);
  await database.insert(dailyEntries).values(entries.reverse());
  return getFactorSeries(database, selection, RANGE);
}

describe('getFactorSeries', () => {
  it('returns the values inside the range, oldest first', async () => {
    const days = [1, 2, 3, 4].map((stress) => ({ stress }));

    const series = await readSeries({ source: 'field', factor: 'stress' }, days);

    expect(series).toEqual(buildSeries(RANGE.startDate, [1, 2, 3]));
  });

  it('distinguishes no from unanswered', async () => {
    const days = [true, null, false].map((smoked) => ({ smoked }));

    const series = await readSeries({ source: 'field', factor: 'smoked' }, days);

    expect(series).toEqual(buildSeries(RANGE.startDate, [1, null, 0]));
  });

  it('matches a tag as a whole, not as a substring', async () => {
    const days = [['cold'], ['cold weather'], []].map((triggerTags) => ({ triggerTags }));

    const series = await readSeries({ source: 'tag', factor: 'cold' }, days);

    expect(series).toEqual(buildSeries(RANGE.startDate, [1, 0, 0]));
  });
});
