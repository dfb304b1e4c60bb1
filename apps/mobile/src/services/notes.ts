import {
  type DiaryNote,
  filterNotes,
  listAsciiTerms,
  type Note,
  type NoteValues,
} from '@psolace/core/notes';

import type { Database } from '@/db/database';
import { deleteDraft, findDraft } from '@/db/repositories/key-value';
import {
  deleteNote,
  findNote,
  insertNote,
  listLatestDiaryNotes,
  updateNote,
} from '@/db/repositories/notes';

const CANDIDATE_GROWTH_FACTOR = 8;

export interface NoteFormData {
  /** Null for a new note. */
  note: Note | null;
  draft: NoteValues | null;
}

/**
 * Returns the newest `limit` notes and entry notes that match `searchText`, newest first. SQLite
 * selects candidates, so that few rows are read, and `filterNotes` decides which of them match.
 */
export async function searchDiaryNotes(
  database: Database,
  searchText: string,
  limit: number,
): Promise<DiaryNote[]> {
  const terms = listAsciiTerms(searchText);
  for (let candidateLimit = limit; ; candidateLimit *= CANDIDATE_GROWTH_FACTOR) {
    const candidates = await listLatestDiaryNotes(database, { terms, limit: candidateLimit });
    const matches = filterNotes(candidates, searchText);
    const isExhausted = candidates.length < candidateLimit;
    if (isExhausted || matches.length >= limit) return matches.slice(0, limit);
  }
}

export function getNoteDraftKey(note: Note | null): string {
  return `note:${note?.id ?? 'new'}`;
}

function hasUnsavedInput(draft: NoteValues, note: Note | null): boolean {
  // A blank draft would give the next new note the date of an abandoned one.
  if (!note) return draft.text.trim() !== '';
  return draft.text !== note.text || draft.date !== note.date;
}

/** A null `noteId` loads the form of a new note. Returns null for an unknown `noteId`. */
export async function loadNoteFormData(
  database: Database,
  noteId: string | null,
): Promise<NoteFormData | null> {
  const note = noteId === null ? null : await findNote(database, noteId);
  if (noteId !== null && !note) return null;

  const draft = await findDraft<NoteValues>(database, getNoteDraftKey(note));
  return { note, draft: draft && hasUnsavedInput(draft, note) ? draft : null };
}

export async function saveNoteAndDeleteDraft(
  database: Database,
  note: Note | null,
  values: NoteValues,
): Promise<void> {
  await database.transaction(async (transaction) => {
    await (note ? updateNote(transaction, note.id, values) : insertNote(transaction, values));
    await deleteDraft(transaction, getNoteDraftKey(note));
  });
}

export async function deleteNoteAndDraft(database: Database, note: Note): Promise<void> {
  await database.transaction(async (transaction) => {
    await deleteNote(transaction, note.id);
    await deleteDraft(transaction, getNoteDraftKey(note));
  });
}
