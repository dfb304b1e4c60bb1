import { z } from 'zod';

import { DIAGNOSES } from '../diagnoses.js';
import {
  BIO_MAX_LENGTH,
  DISPLAY_NAME_MAX_LENGTH,
  DISPLAY_NAME_MIN_LENGTH,
  TIP_MAX_LENGTH,
} from '../limits.js';
import { emailSchema } from './accounts.js';

const textSchema = z
  .string()
  .trim()
  .refine((text) => text.isWellFormed(), 'Expected text without unpaired surrogates');

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const diagnosisSchema = z.enum(DIAGNOSES).meta({ id: 'Diagnosis' });
export const tipTextSchema = textSchema.min(1).max(TIP_MAX_LENGTH);

export const profileInputSchema = z
  .object({
    displayName: textSchema
      .min(DISPLAY_NAME_MIN_LENGTH)
      .max(DISPLAY_NAME_MAX_LENGTH)
      .refine((name) => !/\p{Cc}/u.test(name), 'Expected one line without control characters'),
    diagnosis: diagnosisSchema,
    bio: textSchema.max(BIO_MAX_LENGTH).default(''),
    email: emailSchema.nullable().default(null),
    published: z.boolean(),
  })
  .meta({ id: 'ProfileInput' });
export type ProfileInput = z.infer<typeof profileInputSchema>;

const profileShape = {
  userId: z.uuid(),
  displayName: z.string(),
  diagnosis: diagnosisSchema,
  bio: z.string(),
  email: z.email().nullable(),
  published: z.boolean(),
  updatedAt: z.date(),
};

export const publicProfileSchema = z.object(profileShape).meta({ id: 'PublicProfile' });
export type PublicProfile = z.infer<typeof publicProfileSchema>;

export const ownProfileSchema = z
  .object({
    ...profileShape,
    hidden: z.boolean().meta({ description: 'The operator hid the profile from other users.' }),
  })
  .meta({ id: 'OwnProfile' });
export type OwnProfile = z.infer<typeof ownProfileSchema>;

export const tipSchema = z
  .object({
    id: z.uuid(),
    authorId: z.uuid(),
    authorName: z.string(),
    authorDiagnosis: diagnosisSchema,
    text: z.string(),
    createdAt: z.date(),
    editedAt: z.date().nullable(),
  })
  .meta({ id: 'Tip' });
export type Tip = z.infer<typeof tipSchema>;

export const blockedUserSchema = z
  .object({ userId: z.uuid(), displayName: z.string() })
  .meta({ id: 'BlockedUser' });
export type BlockedUser = z.infer<typeof blockedUserSchema>;
