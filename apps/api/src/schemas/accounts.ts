import { z } from 'zod';

import { EMAIL_MAX_LENGTH, PASSWORD_MAX_LENGTH, PASSWORD_MIN_LENGTH } from '../limits.js';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(EMAIL_MAX_LENGTH, { abort: true })
  .check(z.email());

// Keyboards differ in whether they send an accented letter as one code point or two.
export const passwordSchema = z.string().min(1).max(PASSWORD_MAX_LENGTH).normalize();
export const newPasswordSchema = z
  .string()
  .min(PASSWORD_MIN_LENGTH)
  .max(PASSWORD_MAX_LENGTH)
  .normalize();

export const codeSchema = z
  .string()
  .trim()
  .regex(/^\d{6}$/, 'Expected 6 digits');

export const userSchema = z
  .object({ id: z.uuid(), email: z.email(), emailVerified: z.boolean(), hasPassword: z.boolean() })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;
