import type { DateRange, LocalDate } from '@psolace/core/dates';
import type { DailyEntry } from '@psolace/core/entries';
import { eq, min } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { createRecordFields } from '@/db/record-fields';
import { dailyEntries } from '@/db/schema/entries';
import { buildRangeCondition } from '@/db/sql-expressions';

export async function findEntry(database: Database, date: LocalDate): Promise<DailyEntry | null> {
  const [entry] = await database.select().from(dailyEntries).where(eq(dailyEntries.date, date));
  return entry ?? null;
}

/** Returns the entries in `range`, oldest first. */
export async function listEntries(database: Database, range: DateRange): Promise<DailyEntry[]> {
  return database
    .select()
    .from(dailyEntries)
    .where(buildRangeCondition(dailyEntries.date, range))
    .orderBy(dailyEntries.date);
}

export async function findFirstEntryDate(database: Database): Promise<LocalDate | null> {
  const [row] = await database.select({ date: min(dailyEntries.date) }).from(dailyEntries);
  return row?.date ?? null;
}

/** Inserts `entry`, or updates the row of its date and keeps that row's id. */
export async function upsertEntry(
  database: Database,
  entry: Omit<DailyEntry, 'id' | 'updatedAt'>,
): Promise<void> {
  const { id, updatedAt } = createRecordFields();
  await database
    .insert(dailyEntries)
    .values({ ...entry, id, updatedAt })
    .onConflictDoUpdate({
      target: dailyEntries.date,
      set: { ...entry, id: dailyEntries.id, updatedAt },
    });
}

export async function deleteEntry(database: Database, date: LocalDate): Promise<void> {
  await database.delete(dailyEntries).where(eq(dailyEntries.date, date));
}

/** Returns the distinct tags of the entries in `range`. */
export async function listTriggerTags(database: Database, range: DateRange): Promise<string[]> {
  const rows = await database
    .selectDistinct({ tags: dailyEntries.triggerTags })
    .from(dailyEntries)
    .where(buildRangeCondition(dailyEntries.date, range));
  return [...new Set(rows.flatMap((row) => row.tags))];
}
