import type { DateRange, LocalDate } from '@psolace/core/dates';
import { and, between, desc, isNotNull, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { dailyEntries } from '@/db/schema/entries';

export interface SideEffectNote {
  date: LocalDate;
  text: string;
}

/** Returns the side effects noted in the entries of `range`, newest first. */
export async function listSideEffectNotes(
  database: Database,
  { startDate, endDate }: DateRange,
): Promise<SideEffectNote[]> {
  return database
    .select({ date: dailyEntries.date, text: sql<string>`${dailyEntries.sideEffects}` })
    .from(dailyEntries)
    .where(and(between(dailyEntries.date, startDate, endDate), isNotNull(dailyEntries.sideEffects)))
    .orderBy(desc(dailyEntries.date));
}
