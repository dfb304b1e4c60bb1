import type { DateRange } from '@psolace/core/dates';
import type { DiaryNote, Note, NoteValues } from '@psolace/core/notes';
import { and, asc, between, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/db/database';
import { createRecordFields, getCurrentTimestamp } from '@/db/record-fields';
import { dailyEntries } from '@/db/schema/entries';
import { notes } from '@/db/schema/notes';

const NO_LIMIT = -1;

async function selectDiaryNotes(
  database: Database,
  sortBy: typeof asc,
  { range, limit = NO_LIMIT }: { range?: DateRange; limit?: number },
): Promise<DiaryNote[]> {
  const standaloneNotes = database
    .select({
      id: notes.id,
      source: sql<DiaryNote['source']>`'note'`.as('source'),
      date: notes.date,
      text: notes.text,
      createdAt: notes.createdAt,
    })
    .from(notes)
    .where(range && between(notes.date, range.startDate, range.endDate));
  const entryNotes = database
    .select({
      id: dailyEntries.id,
      source: sql<DiaryNote['source']>`'entry'`,
      date: dailyEntries.date,
      text: sql<string>`${dailyEntries.note}`,
      createdAt: sql<string>`''`,
    })
    .from(dailyEntries)
    .where(
      and(
        isNotNull(dailyEntries.note),
        range && between(dailyEntries.date, range.startDate, range.endDate),
      ),
    );

  // Ordering the union itself lets SQLite merge the two date indexes and stop at `limit`.
  const rows = await unionAll(standaloneNotes, entryNotes)
    .orderBy(sortBy(sql`date`), sortBy(sql`created_at`))
    .limit(limit);
  return rows.map(({ createdAt, ...note }) => note);
}

/**
 * Returns the notes and the daily entries' notes in `range`, or all of them without one, oldest
 * first. An entry's note precedes the other notes of its date.
 */
export function listDiaryNotes(database: Database, range?: DateRange): Promise<DiaryNote[]> {
  return selectDiaryNotes(database, asc, { range });
}

/** Returns the newest `limit` notes and entry notes, newest first. */
export function listLatestDiaryNotes(database: Database, limit: number): Promise<DiaryNote[]> {
  return selectDiaryNotes(database, desc, { limit });
}

export async function countDiaryNotes(database: Database): Promise<number> {
  const entryNoteCount = await database.$count(dailyEntries, isNotNull(dailyEntries.note));
  return entryNoteCount + (await database.$count(notes));
}

export async function findNote(database: Database, id: string): Promise<Note | null> {
  const [note] = await database.select().from(notes).where(eq(notes.id, id));
  return note ?? null;
}

export async function insertNote(database: Database, values: NoteValues): Promise<void> {
  const { id, updatedAt } = createRecordFields();
  await database.insert(notes).values({ ...values, id, updatedAt, createdAt: updatedAt });
}

export async function updateNote(
  database: Database,
  id: string,
  values: NoteValues,
): Promise<void> {
  await database
    .update(notes)
    .set({ ...values, updatedAt: getCurrentTimestamp() })
    .where(eq(notes.id, id));
}

export async function deleteNote(database: Database, id: string): Promise<void> {
  await database.delete(notes).where(eq(notes.id, id));
}

/** Reinserts a deleted `note` unchanged. */
export async function restoreNote(database: Database, note: Note): Promise<void> {
  await database.insert(notes).values(note).onConflictDoNothing();
}
