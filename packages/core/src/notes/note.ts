import { z } from 'zod';

import { localDateSchema, storedRecordSchema, timestampSchema } from '../dates';
import { createTextSchema } from '../text';

export const NOTE_MAX_LENGTH = 2000;

export const noteValuesSchema = z.object({
  date: localDateSchema,
  text: createTextSchema(1, NOTE_MAX_LENGTH),
});
export type NoteValues = z.infer<typeof noteValuesSchema>;

export const noteSchema = storedRecordSchema.extend({
  ...noteValuesSchema.shape,
  createdAt: timestampSchema,
});
export type Note = z.infer<typeof noteSchema>;

/** A note of either origin: a `Note`, or the `note` field of a daily entry. */
export interface DiaryNote extends NoteValues {
  /** The id of the note or of the entry. */
  id: string;
  source: 'note' | 'entry';
}
