import { describe, expect, it } from 'vitest';

import { createOptionalTextSchema, createTextSchema } from './text-schema';

describe('createTextSchema', () => {
  it.each([
    ['😀', false],
    ['😀😀😀', true],
    ['😀😀😀😀', false],
  ])('counts the code points of %s', (text, expectedSuccess) => {
    expect(createTextSchema(2, 3).safeParse(text).success).toBe(expectedSuccess);
  });

  it('trims before it counts', () => {
    expect(createTextSchema(2, 3).parse('  Sam  ')).toBe('Sam');
  });
});

it('createOptionalTextSchema turns blank text into null', () => {
  expect(createOptionalTextSchema().parse(' \n ')).toBeNull();
});
