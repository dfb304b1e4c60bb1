import * as v from 'valibot';

import { emailSchema } from './input-schemas';

describe('emailSchema', () => {
  it('trims and lowercases an address', () => {
    expect(v.parse(emailSchema, ' Sam@Example.com ')).toBe('sam@example.com');
  });

  it('accepts an apostrophe, as the server does', () => {
    expect(v.is(emailSchema, "o'brien@example.com")).toBe(true);
  });

  it('rejects an address without a top-level domain', () => {
    expect(v.is(emailSchema, 'sam@example')).toBe(false);
  });
});
