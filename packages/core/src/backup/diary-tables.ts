import * as v from 'valibot';

import { storedRecordSchema } from '../dates';
import { dlqiResponseSchema } from '../dlqi';
import { dailyEntrySchema } from '../entries';
import { noteSchema } from '../notes';
import { bodyPointSchema, photoSchema } from '../photos';
import { profileSchema } from '../profile';
import { programRunSchema } from '../programs';
import { doseSchema, treatmentSchema } from '../treatments';

const keyValueSchema = v.object({
  ...storedRecordSchema.entries,
  key: v.pipe(v.string(), v.nonEmpty()),
  value: v.pipe(
    v.unknown(),
    v.check((value) => value !== undefined && value !== null),
  ),
});

/** A table follows the tables that it references, so this is also the insertion order. */
export const diaryTablesSchema = v.object({
  profiles: v.pipe(v.array(profileSchema), v.length(1)),
  preferences: v.array(keyValueSchema),
  drafts: v.array(keyValueSchema),
  treatments: v.array(treatmentSchema),
  doses: v.array(doseSchema),
  programRuns: v.array(programRunSchema),
  dailyEntries: v.array(dailyEntrySchema),
  notes: v.array(noteSchema),
  dlqiResponses: v.array(dlqiResponseSchema),
  bodyPoints: v.array(bodyPointSchema),
  photos: v.array(photoSchema),
});

export const TABLE_NAMES = v.keyof(diaryTablesSchema).options;

export type TableName = (typeof TABLE_NAMES)[number];
export type TableRow<Name extends TableName> = v.InferOutput<
  typeof diaryTablesSchema
>[Name][number];
export type DiaryTables = { [Name in TableName]: TableRow<Name>[] };

const UNIQUE_KEY_GETTERS: { [Name in TableName]?: (row: TableRow<Name>) => string | null } = {
  profiles: () => 'profile',
  preferences: (preference) => preference.key,
  drafts: (draft) => draft.key,
  doses: ({ treatmentId, dueDate, slotIndex }) =>
    dueDate && `${treatmentId} ${dueDate} ${slotIndex}`,
  dailyEntries: (entry) => entry.date,
};

/** Returns what makes two rows the same record, even when two phones gave them different ids. */
export function getUniqueKey<Name extends TableName>(tableName: Name, row: TableRow<Name>): string {
  return UNIQUE_KEY_GETTERS[tableName]?.(row) ?? row.id;
}

export function omitPrivatePhotos(tables: DiaryTables): DiaryTables {
  const bodyPoints = tables.bodyPoints.filter((point) => !point.isPrivate);
  const pointIds = new Set(bodyPoints.map((point) => point.id));
  const photos = tables.photos.filter((photo) => pointIds.has(photo.bodyPointId));
  return { ...tables, bodyPoints, photos };
}
