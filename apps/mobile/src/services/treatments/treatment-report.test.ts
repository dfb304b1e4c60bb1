import { buildDailyEntry } from '@psolace/core/testing/entries';
import { buildTreatment } from '@psolace/core/testing/treatments';
import type { Treatment } from '@psolace/core/treatments';
import { openTestDatabase } from '@test/test-diary';

import type { Database } from '@/db/database';
import { dailyEntries, treatments } from '@/db/schema';

import { loadTreatmentReport } from './treatment-report';

const TODAY = '2027-01-09';

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

async function loadHistory(treatment: Treatment) {
  await database.insert(treatments).values(treatment);
  return (await loadTreatmentReport(database, treatment.id, TODAY))?.history;
}

describe('loadTreatmentReport', () => {
  it('counts days from the anchor date of a treatment that started earlier', async () => {
    const treatment = { ...buildTreatment({ startDate: '2027-01-04' }), startDate: '2025-01-01' };

    expect((await loadHistory(treatment))?.countedDayCount).toBe(6);
  });

  it('lists only the side effects between the start and the stop', async () => {
    const dates = ['2027-01-03', '2027-01-05', '2027-01-08'];
    await database
      .insert(dailyEntries)
      .values(dates.map((date) => buildDailyEntry({ date, sideEffects: 'Stinging' })));

    const history = await loadHistory(
      buildTreatment({ stopDate: '2027-01-07', stopReason: 'other' }),
    );

    expect(history?.sideEffectNotes).toEqual([{ date: '2027-01-05', text: 'Stinging' }]);
  });

  it('has no history before the start date', async () => {
    expect(await loadHistory(buildTreatment({ startDate: '2027-01-10' }))).toBeNull();
  });
});
