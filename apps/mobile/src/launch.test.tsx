import { addDays } from '@psolace/core/dates';
import { buildDlqiResponse } from '@psolace/core/testing/dlqi';
import { buildDailyEntries } from '@psolace/core/testing/entries';
import { buildNote } from '@psolace/core/testing/notes';
import { buildProgramRun } from '@psolace/core/testing/programs';
import { buildDose, buildTreatment } from '@psolace/core/testing/treatments';
import { launchDiary, TODAY } from '@test/render-app';
import { sqliteEngine } from '@test/sqlite-engine';

import type { Database } from '@/db/database';
import { dailyEntries, dlqiResponses, doses, notes, programRuns, treatments } from '@/db/schema';

const DAY_COUNT = 365;

async function insertYearOfData(database: Database) {
  const startDate = addDays(TODAY, -DAY_COUNT);
  const treatment = buildTreatment({ startDate });
  await database.insert(treatments).values(treatment);
  await database.insert(programRuns).values(buildProgramRun({ startDate: addDays(TODAY, -50) }));
  for (const [index, entry] of buildDailyEntries(startDate, DAY_COUNT).entries()) {
    const { date } = entry;
    await database.insert(dailyEntries).values(entry);
    await database.insert(doses).values(buildDose(treatment, { date }));
    await database.insert(notes).values(buildNote({ date }));
    if (index % 7 === 0) await database.insert(dlqiResponses).values(buildDlqiResponse({ date }));
  }
}

it('reads at most 30 rows to launch with a year of diary', async () => {
  await launchDiary({
    profile: { reminderTime: '20:00' },
    insertData: (database) => database.transaction(insertYearOfData),
  });

  const rowCount = sqliteEngine.statements.reduce((sum, statement) => sum + statement.rowCount, 0);
  expect(rowCount).toBeLessThanOrEqual(30);
});
