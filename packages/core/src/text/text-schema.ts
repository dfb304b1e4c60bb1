import { z } from 'zod';

import { countCodePoints, FREE_TEXT_MAX_LENGTH } from './text-length';

/** Trimmed text of `minLength` to `maxLength` code points. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      const length = countCodePoints(text);
      if (length < minLength) {
        context.addIssue({ code: 'too_small', origin: 'string', minimum: minLength });
      }
      if (length > maxLength) {
        context.addIssue({ code: 'too_big', origin: 'string', maximum: maxLength });
      }
    });
}

/** Trimmed text of at most `maxLength` code points. Blank text becomes null. */
export function createOptionalTextSchema(
  maxLength: number = FREE_TEXT_MAX_LENGTH,
): z.ZodType<string | null, string | null> {
  return createTextSchema(0, maxLength)
    .nullable()
    .transform((text) => (text === '' ? null : text));
}
