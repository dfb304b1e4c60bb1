import type { Note } from '../src/notes';
import { buildStoredRecord } from './records';

export function buildNote(overrides: Partial<Note> = {}): Note {
  const { date = '2027-01-09' } = overrides;
  return {
    ...buildStoredRecord(),
    createdAt: `${date}T12:00:00.000Z`,
    date,
    text: 'Elbows felt calmer after the swim.',
    ...overrides,
  };
}
