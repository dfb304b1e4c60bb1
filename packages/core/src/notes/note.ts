import * as v from 'valibot';

import { localDateSchema, storedRecordSchema, timestampSchema } from '../dates';
import { createTextSchema } from '../text';

export const NOTE_MAX_LENGTH = 2000;

export const noteValuesSchema = v.object({
  date: localDateSchema,
  text: createTextSchema(1, NOTE_MAX_LENGTH),
});
export type NoteValues = v.InferOutput<typeof noteValuesSchema>;

export const noteSchema = v.object({
  ...storedRecordSchema.entries,
  ...noteValuesSchema.entries,
  createdAt: timestampSchema,
});
export type Note = v.InferOutput<typeof noteSchema>;

/** A note of either origin: a `Note`, or the `note` field of a daily entry. */
export interface DiaryNote extends NoteValues {
  /** The id of the note or of the entry. */
  id: string;
  source: 'note' | 'entry';
}
