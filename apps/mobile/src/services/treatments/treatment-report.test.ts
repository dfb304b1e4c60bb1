import { getTrailingRange, listDatesInRange } from '@psolace/core/dates';
import { buildDlqiResponse } from '@psolace/core/testing/dlqi';
import {
  buildDailyEntries,
  buildDailyEntry,
  buildSymptomRatings,
} from '@psolace/core/testing/entries';
import { buildDose, buildTreatment } from '@psolace/core/testing/treatments';
import type { Treatment } from '@psolace/core/treatments';
import { sqliteEngine } from '@test/sqlite-engine';
import { openTestDatabase } from '@test/test-diary';
import { sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { dailyEntries, dlqiResponses, doses, treatments } from '@/db/schema';

import { listLatestDoseItems, loadTreatmentReport } from './treatment-report';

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

  it('does not count the stop date', async () => {
    const treatment = buildTreatment({
      startDate: '2027-01-04',
      stopDate: '2027-01-07',
      stopReason: 'improved',
    });

    expect((await loadHistory(treatment))?.countedDayCount).toBe(3);
  });

  it('lists only the side effects between the start and the stop', async () => {
    const dates = ['2027-01-03', '2027-01-05', '2027-01-08'];
    await database
      .insert(dailyEntries)
      .values(dates.map((date) => buildDailyEntry({ date, sideEffects: 'Stinging' })));

    const history = await loadHistory(
      buildTreatment({ stopDate: '2027-01-07', stopReason: 'other' }),
    );

    expect(history?.recentSideEffectNotes).toEqual([{ date: '2027-01-05', text: 'Stinging' }]);
  });

  it('compares the logged days before and since the start', async () => {
    await database
      .insert(dailyEntries)
      .values(
        buildDailyEntries('2026-12-21', 20, (index) => buildSymptomRatings(index < 12 ? 6 : 2)),
      );

    const history = await loadHistory(buildTreatment({ startDate: '2027-01-02' }));

    expect(history?.symptomComparisons[0]).toMatchObject({
      earlier: { mean: 6, dayCount: 12 },
      later: { mean: 2, dayCount: 8 },
    });
  });

  it('compares the last DLQI up to the start with the last one since', async () => {
    const dates = ['2027-01-02', '2027-01-04', '2027-01-05', '2027-01-08'];
    await database.insert(dlqiResponses).values(dates.map((date) => buildDlqiResponse({ date })));

    expect((await loadHistory(buildTreatment()))?.dlqiComparison).toMatchObject({
      earlier: { date: '2027-01-04' },
      later: { date: '2027-01-08' },
    });
  });

  it('has no DLQI comparison when the last earlier response predates the baseline', async () => {
    const dates = ['2026-10-01', '2027-01-08'];
    await database.insert(dlqiResponses).values(dates.map((date) => buildDlqiResponse({ date })));

    expect((await loadHistory(buildTreatment()))?.dlqiComparison).toBeNull();
  });

  it('has no history before the start date', async () => {
    expect(await loadHistory(buildTreatment({ startDate: '2027-01-10' }))).toBeNull();
  });
});

describe('a year of daily doses and side effects', () => {
  const range = getTrailingRange('2027-01-07', 365);
  const treatment = buildTreatment({ startDate: range.startDate });

  beforeEach(async () => {
    await database.insert(treatments).values(treatment);
    await database
      .insert(doses)
      .values(listDatesInRange(range).map((date) => buildDose(treatment, { date })));
    await database
      .insert(dailyEntries)
      .values(buildDailyEntries(range.startDate, 365, () => ({ sideEffects: 'Stinging' })));
  });

  it('is counted in full', async () => {
    const report = await loadTreatmentReport(database, treatment.id, TODAY);

    expect(report?.history?.doseCounts).toMatchObject({ takenCount: 365, notRecordedCount: 1 });
  });

  it('has each day with a side effect counted', async () => {
    const report = await loadTreatmentReport(database, treatment.id, TODAY);

    expect(report?.history?.sideEffectDayCount).toBe(365);
  });

  it('is reported without a query of more than five rows', async () => {
    sqliteEngine.statements = [];

    await loadTreatmentReport(database, treatment.id, TODAY);

    expect(Math.max(...sqliteEngine.statements.map(({ rowCount }) => rowCount))).toBe(5);
  });

  it('is listed without reading every dose of the treatment', async () => {
    sqliteEngine.statements = [];
    await listLatestDoseItems(database, treatment, TODAY, 3);
    const queries = [...sqliteEngine.statements];

    const plans = await Promise.all(
      queries.map((query) => database.values(sql.raw(`EXPLAIN QUERY PLAN ${query.sql}`))),
    );

    expect(JSON.stringify(plans)).not.toMatch(/SCAN doses|\(treatment_id=\?\)/);
  });

  it('is listed newest first, unrecorded doses included', async () => {
    expect(await listLatestDoseItems(database, treatment, TODAY, 3)).toMatchObject([
      { date: TODAY, dose: null },
      { date: '2027-01-08', dose: null },
      { date: '2027-01-07', dose: { status: 'taken' } },
    ]);
  });
});
