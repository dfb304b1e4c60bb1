import escapeHtml from 'escape-html';

/** Trusted markup, which `html` does not escape again. */
export interface Html {
  markup: string;
}

type HtmlValue = Html | string | number | null | undefined | HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (value === null || value === undefined) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return typeof value === 'object' ? value.markup : escapeHtml(String(value));
}

/** A template tag that escapes every interpolated string, so that users' text stays text. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw(literals, ...values.map(serializeValue)) };
}
