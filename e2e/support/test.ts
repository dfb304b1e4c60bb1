import { type BrowserContext, expect, type Request, test as base } from '@playwright/test';

import { APP_URL } from './environment';

export interface DeviceOptions {
  /** The phone's text size setting, as a factor. */
  textScale: number;
}

/** Every field that the app may send. None of them holds diary data. */
const ALLOWED_REQUEST_FIELDS = new Set([
  'email',
  'password',
  'currentPassword',
  'code',
  'displayName',
  'diagnosis',
  'bio',
  'published',
  'id',
  'text',
  'authorId',
  'cursor',
  'limit',
]);

function findPrivacyViolations(request: Request): string[] {
  const url = new URL(request.url());
  if (!url.protocol.startsWith('http')) return [];
  if (!['localhost', '127.0.0.1'].includes(url.hostname)) return [`Request to ${url.host}`];
  if (url.origin === APP_URL) return request.postData() ? [`Body sent to ${url.pathname}`] : [];

  const fields = [...url.searchParams.keys(), ...Object.keys(request.postDataJSON() ?? {})];
  return fields
    .filter((field) => !ALLOWED_REQUEST_FIELDS.has(field))
    .map((field) => `Field ${field} sent to ${url.pathname}`);
}

/** Returns a list that grows with each request to another host or with a diary field. */
export function collectPrivacyViolations(context: BrowserContext): string[] {
  const violations: string[] = [];
  context.on('request', (request) => violations.push(...findPrivacyViolations(request)));
  return violations;
}

/** Playwright's `test`. Every test also fails on a privacy violation or an uncaught error. */
export const test = base.extend<DeviceOptions>({
  textScale: [1, { option: true }],
  context: async ({ context, textScale }, runTest) => {
    await context.addInitScript((scale) => {
      if (location.protocol === 'http:') localStorage.setItem('textScale', String(scale));
    }, textScale);
    const problems = collectPrivacyViolations(context);
    context.on('weberror', (webError) => problems.push(String(webError.error().stack)));

    await runTest(context);

    expect(problems).toEqual([]);
  },
});

export { expect };
