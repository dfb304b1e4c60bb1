import type { DateRange, LocalDate } from '@psolace/core/dates';
import { and, between, desc, isNotNull, type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { dailyEntries } from '@/db/schema/entries';

export interface SideEffectNote {
  date: LocalDate;
  text: string;
}

/** SQLite's LIMIT for every row. */
const NO_LIMIT = -1;

function buildNoteCondition({ startDate, endDate }: DateRange): SQL | undefined {
  return and(between(dailyEntries.date, startDate, endDate), isNotNull(dailyEntries.sideEffects));
}

/** Returns the side effects noted in the entries of `range`, newest first. */
export async function listSideEffectNotes(
  database: Database,
  range: DateRange,
  maxCount = NO_LIMIT,
): Promise<SideEffectNote[]> {
  return database
    .select({ date: dailyEntries.date, text: sql<string>`${dailyEntries.sideEffects}` })
    .from(dailyEntries)
    .where(buildNoteCondition(range))
    .orderBy(desc(dailyEntries.date))
    .limit(maxCount);
}

export async function countSideEffectNotes(database: Database, range: DateRange): Promise<number> {
  return database.$count(dailyEntries, buildNoteCondition(range));
}
