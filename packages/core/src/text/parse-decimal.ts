// At most 2 decimals: "1,000" may mean one thousand, so it is refused instead of read as 1.
const DECIMAL_PATTERN = /^(\d+([.,]\d{0,2})?|[.,]\d{1,2})$/;

/** Parses typed text with a decimal point or comma. Blank text is null; other text is NaN. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN;
}
