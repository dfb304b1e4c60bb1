import { z } from 'zod';

import { localTimeSchema, storedRecordSchema, timestampSchema } from '../dates';
import { createTextSchema } from '../text';

export const DIAGNOSES = ['pso', 'psa', 'both'] as const;
export type Diagnosis = (typeof DIAGNOSES)[number];

export const DISPLAY_NAME_MAX_LENGTH = 30;

export const profileValuesSchema = z.object({
  displayName: createTextSchema(2, DISPLAY_NAME_MAX_LENGTH),
  diagnosis: z.enum(DIAGNOSES),
  reminderTime: localTimeSchema.nullable(),
});
export type ProfileValues = z.infer<typeof profileValuesSchema>;

export const profileSchema = storedRecordSchema.extend({
  ...profileValuesSchema.shape,
  userId: z.uuid(),
  createdAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;
