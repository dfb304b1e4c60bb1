import { DIAGNOSES } from '@psolace/core/profile';
import { z } from 'zod';

import { i18n } from '@/i18n';

import limits from './limits.json';

export const { PASSWORD_MIN_LENGTH, DISPLAY_NAME_MAX_LENGTH, BIO_MAX_LENGTH, TIP_MAX_LENGTH } =
  limits;
const { EMAIL_MAX_LENGTH, PASSWORD_MAX_LENGTH, DISPLAY_NAME_MIN_LENGTH } = limits;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(EMAIL_MAX_LENGTH, { abort: true })
  .check(z.email());
export const passwordSchema = z.string().min(1).max(PASSWORD_MAX_LENGTH);
export const newPasswordSchema = z.string().min(PASSWORD_MIN_LENGTH).max(PASSWORD_MAX_LENGTH);

/** Accepts a code as it is pasted or typed, with spaces or a hyphen. */
export const codeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, { error: () => i18n.t('auth:code.format') });

export const tipFormSchema = z.object({
  id: z.uuid(),
  text: z.string().trim().min(1).max(TIP_MAX_LENGTH),
});

const profileFieldsSchema = z.object({
  displayName: z.string().trim().min(DISPLAY_NAME_MIN_LENGTH).max(DISPLAY_NAME_MAX_LENGTH),
  diagnosis: z.enum(DIAGNOSES),
  bio: z.string().trim().max(BIO_MAX_LENGTH),
});

/** The output holds the address only when it is shown, so a hidden one never leaves the phone. */
export const profileFormSchema = z
  .discriminatedUnion('isEmailShown', [
    profileFieldsSchema.extend({ isEmailShown: z.literal(true), email: emailSchema }),
    profileFieldsSchema.extend({ isEmailShown: z.literal(false), email: z.string() }),
  ])
  .transform(({ isEmailShown, email, ...fields }) => ({
    ...fields,
    email: isEmailShown ? email : null,
  }));
export type ProfileFormValues = z.input<typeof profileFormSchema>;
export type PublicProfileFields = z.output<typeof profileFormSchema>;
