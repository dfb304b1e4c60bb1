import type { DateRange, LocalDate } from '@psolace/core/dates';
import { and, desc, isNotNull, type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { dailyEntries } from '@/db/schema/entries';
import { buildRangeCondition, NO_LIMIT } from '@/db/sql-expressions';

export interface SideEffectNote {
  date: LocalDate;
  text: string;
}

function buildNoteCondition(range: DateRange): SQL | undefined {
  return and(buildRangeCondition(dailyEntries.date, range), isNotNull(dailyEntries.sideEffects));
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
