import * as v from 'valibot';
import { describe, expect, it } from 'vitest';

import { createOptionalTextSchema, createTextSchema } from './text-schema';

describe('createTextSchema', () => {
  it.each([
    ['😀', false],
    ['😀😀😀', true],
    ['😀😀😀😀', false],
  ])('counts the code points of %s', (text, expectedSuccess) => {
    expect(v.safeParse(createTextSchema(2, 3), text).success).toBe(expectedSuccess);
  });

  it('trims before it counts', () => {
    expect(v.parse(createTextSchema(2, 3), '  Sam  ')).toBe('Sam');
  });
});

it('createOptionalTextSchema turns blank text into null', () => {
  expect(v.parse(createOptionalTextSchema(), ' \n ')).toBeNull();
});
