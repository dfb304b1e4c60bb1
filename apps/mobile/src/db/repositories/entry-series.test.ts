import type { DailyEntry } from '@psolace/core/entries';
import type { FactorSelection } from '@psolace/core/overview';
import { buildDailyEntries, buildSymptomRatings } from '@psolace/core/testing/entries';
import { buildSeries } from '@psolace/core/testing/statistics';
import { buildDose, buildTreatment } from '@psolace/core/testing/treatments';
import { openTestDatabase } from '@test/test-diary';

import { dailyEntries, doses, treatments } from '@/db/schema';

import { getFactorSeries, listSymptomEntries } from './entry-series';

const RANGE = { startDate: '2027-01-01', endDate: '2027-01-03' };

async function createDiary(days: Partial<DailyEntry>[]) {
  const database = await openTestDatabase();
  const entries = buildDailyEntries(RANGE.startDate, days.length, (dayIndex) => days[dayIndex]!);
  await database.insert(dailyEntries).values(entries.reverse());
  return database;
}

async function readSeries(selection: FactorSelection, days: Partial<DailyEntry>[]) {
  return getFactorSeries(await createDiary(days), { ...selection, lagDays: 0 }, RANGE);
}

describe('listSymptomEntries', () => {
  it('returns the symptom fields only, with jointSwelling as a boolean', async () => {
    const database = await createDiary([{ itching: 4, jointSwelling: true }, { note: 'Calm' }]);

    expect(await listSymptomEntries(database, RANGE)).toEqual([
      { date: '2027-01-01', ...buildSymptomRatings(0), itching: 4, jointSwelling: true },
      { date: '2027-01-02', ...buildSymptomRatings(0), jointSwelling: false },
    ]);
  });

  it('returns an empty list for a range without entries', async () => {
    const database = await createDiary([{}]);

    expect(await listSymptomEntries(database, { ...RANGE, startDate: '2027-01-02' })).toEqual([]);
  });
});

describe('getFactorSeries', () => {
  it('returns the values inside the range, oldest first', async () => {
    const days = [1, 2, 3, 4].map((stress) => ({ stress }));

    const series = await readSeries({ source: 'field', factor: 'stress' }, days);

    expect(series).toEqual(buildSeries(RANGE.startDate, [1, 2, 3]));
  });

  it('moves each value lagDays later, also from before the range', async () => {
    const database = await createDiary([1, 2, 3].map((stress) => ({ stress })));
    const range = { startDate: '2027-01-31', endDate: '2027-02-01' };

    const series = await getFactorSeries(
      database,
      { source: 'field', factor: 'stress', lagDays: 30 },
      range,
    );

    expect(series).toEqual(buildSeries(range.startDate, [1, 2]));
  });

  it('distinguishes no from unanswered', async () => {
    const days = [true, null, false].map((smoked) => ({ smoked }));

    const series = await readSeries({ source: 'field', factor: 'smoked' }, days);

    expect(series).toEqual(buildSeries(RANGE.startDate, [1, null, 0]));
  });

  it('counts the selections of a multiple choice', async () => {
    const series = await readSeries({ source: 'field', factor: 'highImpactSites' }, [
      { highImpactSites: ['scalp', 'face'] },
    ]);

    expect(series).toEqual(buildSeries(RANGE.startDate, [2]));
  });

  it('distinguishes an empty multiple choice from an unanswered one', async () => {
    const days = [[], null].map((highImpactSites) => ({ highImpactSites }));

    const series = await readSeries({ source: 'field', factor: 'highImpactSites' }, days);

    expect(series).toEqual(buildSeries(RANGE.startDate, [0]));
  });

  it('returns the handprints of one body region', async () => {
    const series = await readSeries({ source: 'field', factor: 'arms' }, [
      { handprints: null },
      { handprints: { head: 1, arms: 2.5, trunk: 0, legs: 4 } },
    ]);

    expect(series).toEqual(buildSeries(RANGE.startDate, [null, 2.5]));
  });

  it('derives treatmentTaken from the doses of each date', async () => {
    const database = await openTestDatabase();
    const treatment = buildTreatment({ startDate: RANGE.startDate });
    await database.insert(treatments).values(treatment);
    await database
      .insert(doses)
      .values([
        buildDose(treatment, { date: '2027-01-03', status: 'skipped' }),
        buildDose(treatment, { date: '2027-01-01', status: 'skipped' }),
        buildDose(treatment, { date: '2027-01-01', status: 'taken', slotIndex: 1 }),
      ]);

    const series = await getFactorSeries(
      database,
      { source: 'field', factor: 'treatmentTaken', lagDays: 0 },
      RANGE,
    );

    expect(series).toEqual(buildSeries(RANGE.startDate, [1, null, 0]));
  });

  it('matches a tag as a whole, not as a substring', async () => {
    const days = [['cold'], ['cold weather'], []].map((triggerTags) => ({ triggerTags }));

    const series = await readSeries({ source: 'tag', factor: 'cold' }, days);

    expect(series).toEqual(buildSeries(RANGE.startDate, [1, 0, 0]));
  });
});
