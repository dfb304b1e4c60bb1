import * as v from 'valibot';

import { FREE_TEXT_MAX_LENGTH } from './text-length';

/** Trimmed text of `minLength` to `maxLength` code points. */
export function createTextSchema(minLength: number, maxLength: number): v.GenericSchema<string> {
  return v.pipe(v.string(), v.trim(), v.minCodePoints(minLength), v.maxCodePoints(maxLength));
}

/** Trimmed text of at most `maxLength` code points. Blank text becomes null. */
export function createOptionalTextSchema(
  maxLength: number = FREE_TEXT_MAX_LENGTH,
): v.GenericSchema<string | null> {
  return v.pipe(
    v.nullable(createTextSchema(0, maxLength)),
    v.transform((text) => (text === '' ? null : text)),
  );
}
