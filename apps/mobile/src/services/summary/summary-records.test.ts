import { addDays } from '@psolace/core/dates';
import type { DailyEntry } from '@psolace/core/entries';
import { buildDlqiResponse } from '@psolace/core/testing/dlqi';
import { buildDailyEntries } from '@psolace/core/testing/entries';
import { buildNote } from '@psolace/core/testing/notes';
import { buildBodyPoint, buildPhoto } from '@psolace/core/testing/photos';
import { buildDose, buildTreatment } from '@psolace/core/testing/treatments';
import { sqliteEngine } from '@test/sqlite-engine';
import { openTestDatabase } from '@test/test-diary';

import type { Database } from '@/db/database';
import { insertPhoto } from '@/db/repositories/photos';
import { dailyEntries, dlqiResponses, doses, notes, treatments } from '@/db/schema';

import { loadSummaryData } from './summary-records';

type InsertData = (database: Database) => Promise<unknown>;

const RANGE = { startDate: '2027-01-01', endDate: '2027-01-09' };
const date = RANGE.startDate;

async function loadData(insertData: InsertData) {
  const database = await openTestDatabase();
  await insertData(database);
  return loadSummaryData(database, RANGE, RANGE.endDate);
}

function loadDays(days: Partial<DailyEntry>[]) {
  const entries = buildDailyEntries(date, days.length, (dayIndex) => days[dayIndex]!);
  return loadData((database) => database.insert(dailyEntries).values(entries));
}

async function insertDose(database: Database, doseDate: string): Promise<void> {
  const treatment = buildTreatment({ startDate: date });
  await database.insert(treatments).values(treatment);
  await database.insert(doses).values(buildDose(treatment, { date: doseDate, dueDate: date }));
}

describe('loadSummaryData hasRecords', () => {
  const bodyPoint = buildBodyPoint();
  const photo = buildPhoto({ date, bodyPointId: bodyPoint.id });

  it.each<[string, InsertData]>([
    ['a note', (database) => database.insert(notes).values(buildNote({ date }))],
    ['a DLQI', (database) => database.insert(dlqiResponses).values(buildDlqiResponse({ date }))],
    ['a dose', (database) => insertDose(database, date)],
    ['a photo that is not chosen', (database) => insertPhoto(database, { photo, bodyPoint })],
  ])('is true with only %s', async (_name, insertData) => {
    expect((await loadData(insertData)).hasRecords).toBe(true);
  });

  it('is false with only a dose that was due in the range and taken before it', async () => {
    const { hasRecords } = await loadData((database) => insertDose(database, '2026-12-31'));

    expect(hasRecords).toBe(false);
  });
});

describe('loadSummaryData records', () => {
  it('leaves an untouched answer out of its total', async () => {
    const { records } = await loadDays([7.5, null, 8].map((sleepHours) => ({ sleepHours })));

    expect(records.answerTotals.sleepHours).toEqual({ answeredDayCount: 2, sum: 15.5 });
  });

  it('sums a yes/no answer as its days with yes', async () => {
    const { records } = await loadDays([true, false, null].map((smoked) => ({ smoked })));

    expect(records.answerTotals.smoked).toEqual({ answeredDayCount: 2, sum: 1 });
  });

  it.each<Partial<DailyEntry>>([
    { swollenJoints: ['right.knee'] },
    { bodySurfaceAreaPercent: 4.5 },
    { highImpactSites: [] },
    { sideEffects: '["Stinging"]' },
  ])('reads only the day with the finding %j', async (finding) => {
    const jointSwelling = 'swollenJoints' in finding;

    const { records } = await loadDays([{}, { ...finding, jointSwelling }]);

    expect(records.findings).toMatchObject([{ date: '2027-01-02', ...finding }]);
  });

  it('reads a dose that was due in the range and taken before it', async () => {
    const { records } = await loadData((database) => insertDose(database, '2026-12-31'));

    expect(records.doses).toEqual([
      {
        treatmentId: records.treatments[0]?.id,
        date: '2026-12-31',
        dueDate: date,
        slotIndex: 0,
        status: 'taken',
      },
    ]);
  });

  it('reads at most a year of rows from two years of entries with notes', async () => {
    const database = await openTestDatabase();
    const entries = buildDailyEntries(addDays(date, -730), 730, () => ({ note: 'Itchy' }));
    await database.insert(dailyEntries).values(entries);
    sqliteEngine.statements.length = 0;

    await loadSummaryData(database, 'all', date);

    const rowCount = sqliteEngine.statements.reduce((sum, { rowCount }) => sum + rowCount, 0);
    expect(rowCount).toBeLessThan(400);
  });
});
