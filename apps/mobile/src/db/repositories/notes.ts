import type { DateRange } from '@psolace/core/dates';
import type { DiaryNote, Note, NoteValues } from '@psolace/core/notes';
import { and, asc, desc, eq, isNotNull, or, type SQL, sql } from 'drizzle-orm';
import { type SQLiteColumn, unionAll } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/db/database';
import { createRecordFields, getCurrentTimestamp } from '@/db/record-fields';
import { dailyEntries } from '@/db/schema/entries';
import { notes } from '@/db/schema/notes';
import { buildRangeCondition, NO_LIMIT } from '@/db/sql-expressions';

const NON_ASCII_RANGE = '\u0080-\uffff';
const COMBINING_MARK_PATTERN = '*[\u0300-\u036f]*';

interface NoteSelection {
  range?: DateRange;
  limit?: number;
  /** From `listAsciiTerms`. Leaves out notes that cannot contain them all, and keeps some others. */
  terms?: string[];
}

// SQLite ignores neither accents nor the case of non-ASCII letters. So a non-ASCII character matches
// any letter, and a text with a combining mark, which can stand between two letters, always matches.
function buildTermCondition(column: SQLiteColumn, terms: string[]): SQL | undefined {
  if (terms.length === 0) return undefined;
  const termConditions = terms.map((term) => {
    const classes = [...term].map(
      (letter) => `[${letter}${letter.toUpperCase()}${NON_ASCII_RANGE}]`,
    );
    return sql`${column} GLOB ${`*${classes.join('')}*`}`;
  });
  return or(and(...termConditions), sql`${column} GLOB ${COMBINING_MARK_PATTERN}`);
}

async function selectDiaryNotes(
  database: Database,
  sortBy: typeof asc,
  { range, limit = NO_LIMIT, terms = [] }: NoteSelection,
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
    .where(and(buildRangeCondition(notes.date, range), buildTermCondition(notes.text, terms)));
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
        buildRangeCondition(dailyEntries.date, range),
        buildTermCondition(dailyEntries.note, terms),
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
export function listDiaryNotes(
  database: Database,
  range?: DateRange,
  limit?: number,
): Promise<DiaryNote[]> {
  return selectDiaryNotes(database, asc, { range, limit });
}

/** Returns the notes and entry notes of `selection`, newest first. */
export function listLatestDiaryNotes(
  database: Database,
  selection: NoteSelection,
): Promise<DiaryNote[]> {
  return selectDiaryNotes(database, desc, selection);
}

export async function countDiaryNotes(database: Database, range?: DateRange): Promise<number> {
  const entryNoteCount = await database.$count(
    dailyEntries,
    and(isNotNull(dailyEntries.note), buildRangeCondition(dailyEntries.date, range)),
  );
  return entryNoteCount + (await database.$count(notes, buildRangeCondition(notes.date, range)));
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
