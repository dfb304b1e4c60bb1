import { idSchema } from '@psolace/core/dates';
import { DIAGNOSES } from '@psolace/core/profile';
import { createTextSchema } from '@psolace/core/text';
import * as v from 'valibot';

import { i18n } from '@/i18n';

import limits from './limits.json';

export const { PASSWORD_MIN_LENGTH, DISPLAY_NAME_MAX_LENGTH, BIO_MAX_LENGTH, TIP_MAX_LENGTH } =
  limits;
const { EMAIL_MAX_LENGTH, EMAIL_PATTERN, PASSWORD_MAX_LENGTH, DISPLAY_NAME_MIN_LENGTH } = limits;

export const emailSchema = v.pipe(
  createTextSchema(0, EMAIL_MAX_LENGTH),
  v.toLowerCase(),
  v.regex(new RegExp(EMAIL_PATTERN), () => i18n.t('validation.email')),
);

function createPasswordSchema(minLength: number): v.GenericSchema<string> {
  return v.pipe(v.string(), v.minCodePoints(minLength), v.maxCodePoints(PASSWORD_MAX_LENGTH));
}

export const passwordSchema = createPasswordSchema(1);
export const newPasswordSchema = createPasswordSchema(PASSWORD_MIN_LENGTH);

/** Accepts a code as it is pasted or typed, with spaces or a hyphen. */
export const codeSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/[\s-]/g, '')),
  v.regex(/^\d{6}$/, () => i18n.t('auth:code.format')),
);

export const tipFormSchema = v.object({ id: idSchema, text: createTextSchema(1, TIP_MAX_LENGTH) });

const profileFields = {
  displayName: createTextSchema(DISPLAY_NAME_MIN_LENGTH, DISPLAY_NAME_MAX_LENGTH),
  diagnosis: v.picklist(DIAGNOSES),
  bio: createTextSchema(0, BIO_MAX_LENGTH),
};

/** The output holds the address only when it is shown, so a hidden one never leaves the phone. */
export const profileFormSchema = v.pipe(
  v.variant('isEmailShown', [
    v.object({ ...profileFields, isEmailShown: v.literal(true), email: emailSchema }),
    v.object({ ...profileFields, isEmailShown: v.literal(false), email: v.string() }),
  ]),
  v.transform(({ isEmailShown, email, ...fields }) => ({
    ...fields,
    email: isEmailShown ? email : null,
  })),
);
export type ProfileFormValues = v.InferInput<typeof profileFormSchema>;
export type PublicProfileFields = v.InferOutput<typeof profileFormSchema>;
