import Papa from 'papaparse';

export type CsvValue = string | number | boolean | readonly string[] | null | undefined;
export type DecimalSeparator = '.' | ',';

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern misses a formula that spans lines. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

function formatValue(value: CsvValue, decimalSeparator: DecimalSeparator): string {
  if (typeof value === 'string') return value;
  if (typeof value === 'boolean') return value ? '1' : '0';
  if (typeof value === 'number') return String(value).replace('.', decimalSeparator);
  return value?.join(' | ') ?? '';
}

/** A spreadsheet in a decimal-comma locale splits columns at semicolons, not at commas. */
export function formatCsv(rows: CsvValue[][], decimalSeparator: DecimalSeparator): string {
  const csv = Papa.unparse(
    rows.map((row) => row.map((value) => formatValue(value, decimalSeparator))),
    {
      delimiter: decimalSeparator === ',' ? ';' : ',',
      escapeFormulae: FORMULA_PATTERN,
      // An import that splits at both delimiters must not start a cell inside the user's text.
      quotes: (value: string) => /[,;\t]\D/.test(value),
    },
  );
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
