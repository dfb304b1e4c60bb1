import * as v from 'valibot';
import { expect, it } from 'vitest';

import { localDateSchema, timestampSchema } from './schemas';

it.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-04-31', false],
  ['2027-1-9', false],
])('localDateSchema accepts %s: %s', (date, isValid) => {
  expect(v.is(localDateSchema, date)).toBe(isValid);
});

it.each([
  ['2027-01-09T10:00:00.000Z', true],
  ['2027-01-09T10:00:00Z', false],
  ['2027-01-09T10:00:00.000+01:00', false],
  ['2027-02-30T10:00:00.000Z', false],
])('timestampSchema accepts %s: %s', (timestamp, isValid) => {
  expect(v.is(timestampSchema, timestamp)).toBe(isValid);
});
