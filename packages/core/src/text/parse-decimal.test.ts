import { expect, it } from 'vitest';

import { parseDecimal } from './parse-decimal';

it.each([
  ['7.5', 7.5],
  ['7,5', 7.5],
  [' 07,50 ', 7.5],
  [',5', 0.5],
  ['7,', 7],
])('parses "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it('returns null for blank text', () => {
  expect(parseDecimal('  ')).toBeNull();
});

it.each(['1,000', '7:30', '1e2', '0x10', '-1', '7 5', ','])('returns NaN for "%s"', (text) => {
  expect(parseDecimal(text)).toBeNaN();
});
