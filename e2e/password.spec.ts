import type { APIRequestContext } from '@playwright/test';

import { signUp } from './support/accounts';
import { confirmAddress } from './support/community';
import { enterText, getControl, getVisibleText, pressControl } from './support/controls';
import { API_URL } from './support/environment';
import { expect, test } from './support/test';

const NEW_PASSWORD = 'an entirely new password';

async function expectNewPassword(request: APIRequestContext, email: string): Promise<void> {
  const data = { email, password: NEW_PASSWORD };
  await expect(await request.post(`${API_URL}/auth/login`, { data })).toBeOK();
}

test('the current password allows a new one', async ({ page, request }) => {
  const { email, password } = await signUp(page);
  await page.goto('/account/password');

  await enterText(page, 'Current password', password);
  await enterText(page, 'New password', NEW_PASSWORD);
  await pressControl(page, 'Save password');

  await expect(getVisibleText(page, 'Your password is saved.')).toBeVisible();
  await expectNewPassword(request, email);
});

test('a code replaces a forgotten password', async ({ page, request }) => {
  const { email } = await signUp(page);
  await page.goto('/account/password');

  await pressControl(page, 'Use a code instead');
  await confirmAddress(page, email);
  await enterText(page, 'New password', NEW_PASSWORD);
  await expect(getControl(page, 'Use a code instead')).toHaveCount(0);
  await pressControl(page, 'Save password');

  await expect(getVisibleText(page, 'Your password is saved.')).toBeVisible();
  await expectNewPassword(request, email);
});
