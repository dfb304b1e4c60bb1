import { getTrailingRange, listDatesInRange } from '@psolace/core/dates';
import { buildDose, buildTreatment } from '@psolace/core/testing/treatments';
import { sqliteEngine } from '@test/sqlite-engine';
import { openTestDatabase } from '@test/test-diary';
import { sql } from 'drizzle-orm';

import { doses, treatments } from '@/db/schema';

import { listTreatmentDays } from './treatment-days';

const TODAY = '2027-01-09';

/** Returns the dose queries that Today runs on a year of daily injections. */
async function recordDoseQueries() {
  const database = await openTestDatabase();
  const range = getTrailingRange(TODAY, 365);
  const treatment = buildTreatment({ kind: 'injection', startDate: range.startDate });
  await database.insert(treatments).values(treatment);
  await database
    .insert(doses)
    .values(listDatesInRange(range).map((date) => buildDose(treatment, { date })));
  sqliteEngine.statements = [];

  await listTreatmentDays(database, TODAY, TODAY);

  const queries = sqliteEngine.statements.filter((query) => query.sql.includes('from "doses"'));
  return { database, queries };
}

describe('listTreatmentDays', () => {
  it('reads only the dose of today and the previous injection', async () => {
    const { queries } = await recordDoseQueries();

    expect(queries.map((query) => query.rowCount)).toEqual([1, 1, 1]);
  });

  it('finds doses by index search, never by a scan', async () => {
    const { database, queries } = await recordDoseQueries();

    const plans = await Promise.all(
      queries.map((query) => database.values(sql.raw(`EXPLAIN QUERY PLAN ${query.sql}`))),
    );

    expect(JSON.stringify(plans)).toMatch(/SEARCH doses/);
    expect(JSON.stringify(plans)).not.toMatch(/SCAN doses/);
  });
});
