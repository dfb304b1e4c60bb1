import { z } from 'zod';

import { FREE_TEXT_MAX_LENGTH } from './text-length';

/** Trimmed text of `minLength` to `maxLength` code points. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z.string().trim().min(minLength).max(maxLength);
}

/** Trimmed text of at most `maxLength` code points. Blank text becomes null. */
export function createOptionalTextSchema(
  maxLength: number = FREE_TEXT_MAX_LENGTH,
): z.ZodType<string | null, string | null> {
  return createTextSchema(0, maxLength)
    .nullable()
    .transform((text) => (text === '' ? null : text));
}
