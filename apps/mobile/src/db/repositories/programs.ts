import type { LocalDate } from '@psolace/core/dates';
import { getProgramEndDate, type ProgramRun } from '@psolace/core/programs';
import { and, desc, eq, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { createRecordFields, getCurrentTimestamp } from '@/db/record-fields';
import { dailyEntries } from '@/db/schema/entries';
import { programRuns } from '@/db/schema/programs';
import { buildRangeCondition } from '@/db/sql-expressions';

const isActive = eq(programRuns.status, 'active');

// Of two runs that start on one date, the one that was ended first is the older.
const NEWEST_FIRST = [
  desc(programRuns.startDate),
  sql`${programRuns.endedAt} desc nulls first`,
  desc(programRuns.updatedAt),
];

export async function findActiveProgramRun(database: Database): Promise<ProgramRun | null> {
  const [run] = await database.select().from(programRuns).where(isActive);
  return run ?? null;
}

export async function findProgramRun(database: Database, id: string): Promise<ProgramRun | null> {
  const [run] = await database.select().from(programRuns).where(eq(programRuns.id, id));
  return run ?? null;
}

export async function findLatestProgramRun(database: Database): Promise<ProgramRun | null> {
  const [run] = await database
    .select()
    .from(programRuns)
    .orderBy(...NEWEST_FIRST)
    .limit(1);
  return run ?? null;
}

/** Returns every run, newest first. */
export async function listProgramRuns(database: Database): Promise<ProgramRun[]> {
  return database
    .select()
    .from(programRuns)
    .orderBy(...NEWEST_FIRST);
}

/** Returns the logged dates from the start date to the end date of `run`. */
export async function listRunEntryDates(database: Database, run: ProgramRun): Promise<LocalDate[]> {
  const rows = await database
    .select({ date: dailyEntries.date })
    .from(dailyEntries)
    .where(buildRangeCondition(dailyEntries.date, run));
  return rows.map((row) => row.date);
}

/** Inserts an active run. Rejects while another run is active. */
export async function insertProgramRun(
  database: Database,
  values: Pick<ProgramRun, 'type' | 'startDate' | 'treatmentId' | 'treatmentName'>,
): Promise<void> {
  await database.insert(programRuns).values({
    ...createRecordFields(),
    ...values,
    endDate: getProgramEndDate(values.startDate),
    status: 'active',
    readGuideWeeks: [],
  });
}

/** Has no effect on a run that is not active. */
export async function closeProgramRun(
  database: Database,
  id: string,
  outcome: { status: 'completed' } | { status: 'ended'; endedAt: LocalDate },
): Promise<void> {
  await database
    .update(programRuns)
    .set({ ...outcome, updatedAt: getCurrentTimestamp() })
    .where(and(eq(programRuns.id, id), isActive));
}

export async function updateReadGuideWeeks(
  database: Database,
  id: string,
  readGuideWeeks: ProgramRun['readGuideWeeks'],
): Promise<void> {
  await database
    .update(programRuns)
    .set({ readGuideWeeks, updatedAt: getCurrentTimestamp() })
    .where(eq(programRuns.id, id));
}
