import { z } from 'zod';

import { i18n } from '@/i18n';

export const PASSWORD_MIN_LENGTH = 8;
const PASSWORD_MAX_LENGTH = 128;

export const emailSchema = z.string().trim().toLowerCase().check(z.email());
export const passwordSchema = z.string().min(1).max(PASSWORD_MAX_LENGTH);
export const newPasswordSchema = z.string().min(PASSWORD_MIN_LENGTH).max(PASSWORD_MAX_LENGTH);

/** Accepts a code as it is pasted or typed, with spaces or a hyphen. */
export const codeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, { error: () => i18n.t('auth:code.format') });
