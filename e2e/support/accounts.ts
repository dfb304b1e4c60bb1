import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { TEST_LOGINS } from '../../apps/api/dev/test-logins';
import { enterText, getControl, pressControl } from './controls';
import { API_URL } from './environment';

export interface Credentials {
  email: string;
  password: string;
}

/** The first sign-in of a test login also creates its sample diary. */
const SIGN_IN_TIMEOUT_MS = 120_000;

export function createCredentials(): Credentials {
  return { email: `${randomUUID().slice(0, 13)}@example.com`, password: 'calm skin days' };
}

export async function waitForToday(page: Page): Promise<void> {
  await expect(getControl(page, 'The last 7 days', 'group')).toBeVisible({
    timeout: SIGN_IN_TIMEOUT_MS,
  });
}

export async function submitCredentials(
  page: Page,
  action: 'Sign in' | 'Create account',
  { email, password }: Credentials,
): Promise<void> {
  await page.goto('/');
  await pressControl(page, action);
  await enterText(page, 'E-mail address', email);
  await enterText(page, 'Password', password);
  await pressControl(page, action);
}

/** Signs in with a test login and waits for Today. */
export async function signIn(page: Page, login: keyof typeof TEST_LOGINS): Promise<void> {
  await submitCredentials(page, 'Sign in', TEST_LOGINS[login]);
  await waitForToday(page);
}

export async function completeOnboarding(page: Page, displayName = 'Sam'): Promise<void> {
  await enterText(page, 'Display name', displayName);
  await pressControl(page, 'Psoriasis', 'radio');
  await pressControl(page, 'Continue');
  await expect(getControl(page, 'Step 2 of 3', 'progressbar')).toBeVisible();
  await pressControl(page, 'Continue');
  await pressControl(page, 'Start my diary');
  await waitForToday(page);
}

/** Creates an account on the server, completes onboarding and waits for Today. */
export async function signUp(page: Page, displayName?: string): Promise<Credentials> {
  const credentials = createCredentials();
  await submitCredentials(page, 'Create account', credentials);
  await completeOnboarding(page, displayName);
  return credentials;
}

/** Returns the code in the latest mail that the server sent to `email`. */
export async function readMailedCode(email: string): Promise<string> {
  const response = await fetch(`${API_URL}/dev/inbox?${new URLSearchParams({ email })}`);
  return ((await response.json()) as { code: string }).code;
}
