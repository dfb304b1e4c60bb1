import { describe, expect, it } from 'vitest';

import { type CsvValue, type DecimalSeparator, formatCsv } from './format-csv';

function formatRow(row: CsvValue[], decimalSeparator: DecimalSeparator = '.'): string {
  return formatCsv([row], decimalSeparator).slice(1, -2);
}

describe('formatCsv', () => {
  it('starts with a byte order mark and ends each row with CRLF', () => {
    expect(formatCsv([['note'], ['blåbær']], '.')).toBe('\uFEFFnote\r\nblåbær\r\n');
  });

  it('formats numbers, booleans, lists and missing values', () => {
    expect(formatRow([7.5, true, false, null, ['cold', 'stress']])).toBe('7.5,1,0,,cold | stress');
  });

  it('separates columns with semicolons in a decimal-comma locale', () => {
    expect(formatRow([7.5, 2], ',')).toBe('7,5;2');
  });

  it('quotes text with quotation marks or line breaks', () => {
    expect(formatRow(['a "b"\nc'])).toBe('"a ""b""\nc"');
  });

  it("quotes text that contains the other locale's delimiter", () => {
    expect(formatRow(['a;=1+1'])).toBe('"a;=1+1"');
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line'])(
    'escapes the formula %j',
    (text) => {
      expect(formatRow([text])).toBe(`"'${text}"`);
    },
  );

  it('escapes a formula in the first item of a list', () => {
    expect(formatRow([['=1+1', 'cold']])).toBe(`"'=1+1 | cold"`);
  });
});
