import * as v from 'valibot';
import { describe, expect, it } from 'vitest';

import { noteValuesSchema } from './note';

function isValidText(text: string): boolean {
  return v.safeParse(noteValuesSchema, { date: '2027-01-09', text }).success;
}

describe('noteValuesSchema', () => {
  it('rejects blank text', () => {
    expect(isValidText(' \n ')).toBe(false);
  });

  it('accepts 2,000 code points that take 4,000 code units', () => {
    expect(isValidText('🙂'.repeat(2000))).toBe(true);
  });

  it('rejects 2,001 code points', () => {
    expect(isValidText('a'.repeat(2001))).toBe(false);
  });
});
