import { randomUUID } from 'node:crypto';

import { type APIRequestContext, expect, type Locator, type Page, request } from '@playwright/test';

import {
  completeOnboarding,
  createCredentials,
  type Credentials,
  readMailedCode,
  submitCredentials,
} from './accounts';
import { enterText, getControl, pressControl } from './controls';
import { API_URL } from './environment';

export interface Member extends Credentials {
  name: string;
  /** Sends the member's bearer token. */
  api: APIRequestContext;
}

export function createUniqueName(): string {
  return `Member ${randomUUID().slice(0, 8)}`;
}

/** Creates a verified account with a published profile, through the API alone. */
export async function createMember(
  profile: { displayName?: string; diagnosis?: string; bio?: string; email?: string } = {},
  baseURL = API_URL,
): Promise<Member> {
  const { email, password } = createCredentials();
  const signUpResponse = await (
    await request.newContext({ baseURL })
  ).post('/auth/signup', { data: { email, password } });
  const extraHTTPHeaders = { Authorization: `Bearer ${(await signUpResponse.json()).token}` };
  const api = await request.newContext({ baseURL, extraHTTPHeaders, failOnStatusCode: true });

  await api.post('/auth/code', { data: { email } });
  const { code } = await (await api.get('/dev/inbox', { params: { email } })).json();
  await api.post('/auth/verify', { data: { email, code } });

  const data = { displayName: createUniqueName(), diagnosis: 'psa', published: true, ...profile };
  await api.put('/profile', { data });
  return { email, password, name: data.displayName, api };
}

export async function createTip({ api }: Member, text = `Tip ${randomUUID()}`): Promise<string> {
  await api.post('/tips', { data: { id: randomUUID(), text } });
  return text;
}

/** Signs in as `member` on a new install and opens the Community tab. */
export async function openCommunityAs(page: Page, member: Member): Promise<void> {
  await submitCredentials(page, 'Sign in', member);
  await completeOnboarding(page);
  await pressControl(page, 'Community', 'tab');
}

/** Finds the tip or profile card that contains `text`. */
export function getCard(page: Page, text: string): Locator {
  return page.getByRole('article').filter({ hasText: text });
}

export async function openTipMenu(page: Page, text: string): Promise<void> {
  await pressControl(getCard(page, text), /^More options/);
}

export async function confirmAddress(page: Page, email: string): Promise<void> {
  await pressControl(page, 'E-mail me a code');
  await expect(getControl(page, 'Confirm code')).toBeVisible();
  await enterText(page, 'Code', await readMailedCode(email));
}
