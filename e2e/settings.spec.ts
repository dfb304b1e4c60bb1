import type { Page } from '@playwright/test';

import {
  completeOnboarding,
  createCredentials,
  signIn,
  signUp,
  submitCredentials,
} from './support/accounts';
import { enterText, getControl, getVisibleText, pressControl } from './support/controls';
import { expect, test } from './support/test';

async function signOut(page: Page, password?: string): Promise<void> {
  await pressControl(page, 'Settings');
  await pressControl(page, 'Sign out');
  if (password) await enterText(page, 'Password', password);
  await pressControl(page.getByRole('dialog'), 'Sign out');
  await expect(getControl(page, 'Create account')).toBeVisible();
}

test.describe('Settings', () => {
  test.beforeEach(async ({ page }) => {
    await signIn(page, 'empty');
    await pressControl(page, 'Settings');
  });

  test('saves a new name and diagnosis', async ({ page }) => {
    await pressControl(page, 'Robin, Psoriasis');
    await enterText(page, 'Display name', ' Zoë ');
    await pressControl(page, 'Psoriatic arthritis', 'radio');

    await pressControl(page, 'Save');

    await expect(getControl(page, 'Zoë, Psoriatic arthritis')).toBeVisible();
  });

  test('asks before it discards a changed name', async ({ page }) => {
    await pressControl(page, 'Robin, Psoriasis');
    await enterText(page, 'Display name', 'Zoë');

    await pressControl(page, 'Back');
    await pressControl(page, 'Discard');

    await expect(getControl(page, 'Robin, Psoriasis')).toBeVisible();
  });

  test('keeps the dark appearance after a restart', async ({ page }) => {
    await pressControl(page, 'Dark', 'radio');
    await expect(getControl(page, 'Dark', 'radio')).toBeChecked();

    await page.goto('/');

    await expect(getControl(page, /^Good \w+, Robin$/, 'heading')).toHaveCSS(
      'color',
      'rgb(238, 243, 240)',
    );
  });

  test('locks the diary at the next start once the app lock is on', async ({ page }) => {
    page.once('dialog', (dialog) => void dialog.accept());
    await pressControl(page, /^App lock/, 'switch');
    await expect(getControl(page, /^App lock/, 'switch')).toBeChecked();

    await page.goto('/');

    await expect(getControl(page, 'Unlock')).toBeVisible();
    await expect(page.getByText('Robin')).toHaveCount(0);
  });
});

test('signing in again reopens the diary', async ({ page }) => {
  const credentials = await signUp(page, 'Noor');
  await signOut(page, credentials.password);

  await submitCredentials(page, 'Sign in', credentials);

  await expect(getVisibleText(page, /^Good \w+, Noor$/)).toBeVisible();
});

test('a second account sees nothing of the first, without a restart between them', async ({
  page,
}) => {
  const { email, password } = createCredentials();
  await signIn(page, 'eightWeeks');
  await pressControl(page, 'Export');
  await expect(getControl(page, 'Photos: 10', 'group')).toBeVisible();
  await pressControl(page, 'Back');
  await signOut(page);

  await pressControl(page, 'Create account');
  await enterText(page, 'E-mail address', email);
  await enterText(page, 'Password', password);
  await pressControl(page, 'Create account');
  await completeOnboarding(page, 'Noor');

  await pressControl(page, 'Settings');
  await pressControl(page, /^Export all data/);
  await expect(getControl(page, /: 0$/, 'group')).toHaveCount(7);
});

test('onboarding can return to Welcome for another account', async ({ page }) => {
  await submitCredentials(page, 'Create account', createCredentials());

  await pressControl(page, /^Use another account/);

  await expect(getControl(page, 'Sign in')).toBeVisible();
});

test('a deleted account can no longer sign in', async ({ page }) => {
  const credentials = await signUp(page);
  await pressControl(page, 'Settings');
  await pressControl(page, 'Delete account');

  await pressControl(page, 'Delete my account');
  await pressControl(page, 'Delete account and diary');

  await expect(getVisibleText(page, 'Your account and diary have been deleted.')).toBeVisible();
  await submitCredentials(page, 'Sign in', credentials);
  await expect(page.getByRole('alert')).toContainText('password');
});
