import * as v from 'valibot';

import { idSchema, localTimeSchema, storedRecordSchema, timestampSchema } from '../dates';
import { createTextSchema } from '../text';

export const DIAGNOSES = ['pso', 'psa', 'both'] as const;
export type Diagnosis = (typeof DIAGNOSES)[number];

export const DISPLAY_NAME_MAX_LENGTH = 30;

export const profileValuesSchema = v.object({
  displayName: createTextSchema(2, DISPLAY_NAME_MAX_LENGTH),
  diagnosis: v.picklist(DIAGNOSES),
  reminderTime: v.nullable(localTimeSchema),
});
export type ProfileValues = v.InferOutput<typeof profileValuesSchema>;

export const profileSchema = v.object({
  ...storedRecordSchema.entries,
  ...profileValuesSchema.entries,
  userId: idSchema,
  createdAt: timestampSchema,
});
export type Profile = v.InferOutput<typeof profileSchema>;
