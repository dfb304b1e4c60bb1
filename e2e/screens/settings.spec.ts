import {
  completeOnboarding,
  createCredentials,
  signIn,
  signUp,
  submitCredentials,
} from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import { enterText, getControl, getVisibleText, pressControl } from '../support/controls';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/test';

test('Settings and its pages', async ({ page }) => {
  await signIn(page, 'empty');
  await pressControl(page, 'Settings');
  await expect(getVisibleText(page, 'No export yet')).toBeVisible();
  await captureScreen(page, 'settings');

  for (const [row, name] of [
    [/^Robin/, 'settings-profile'],
    ['Privacy', 'settings-privacy'],
    ['About Psolace', 'settings-about'],
  ] as const) {
    await pressControl(page, row);
    await captureScreen(page, name);
    await pressControl(page, 'Back');
  }

  await pressControl(page, /^Robin/);
  await enterText(page, 'Display name', 'Robyn');
  await pressControl(page, 'Back');
  await captureScreen(page, 'settings-profile-discard');
  await pressControl(page, 'Discard');

  await pressControl(page, 'Sign out');
  await captureScreen(page, 'sign-out');
});

test('App lock', async ({ page }) => {
  await signIn(page, 'empty');
  await pressControl(page, 'Settings');
  await page.evaluate(() => localStorage.setItem('deviceLock', 'none'));
  await pressControl(page, /^App lock/, 'switch');
  await expect(getVisibleText(page, /^Set a passcode/)).toBeVisible();
  await captureScreen(page, 'app-lock-no-passcode');

  await page.evaluate(() => localStorage.removeItem('deviceLock'));
  page.once('dialog', (dialog) => void dialog.accept());
  await pressControl(page, /^App lock/, 'switch');
  await expect(getControl(page, /^App lock/, 'switch')).toBeChecked();
  await page.reload();
  await expect(getControl(page, 'Unlock')).toBeVisible();
  await captureScreen(page, 'app-lock');
});

test('Changing the password', async ({ page, context }) => {
  await signUp(page);
  await pressControl(page, 'Settings');
  await context.setOffline(true);
  await pressControl(page, 'Change password');
  await expect(getControl(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'password-offline');

  await context.setOffline(false);
  await enterText(page, 'Current password', 'not my password');
  await enterText(page, 'New password', 'an entirely new password');
  await pressControl(page, 'Save password');
  await expect(getVisibleText(page, 'That password is not right.')).toBeVisible();
  await captureScreen(page, 'password-refused');
});

test('Sign-out with a long, unconfirmed address, and account deletion', async ({ page }) => {
  const { email, password } = createCredentials();
  await submitCredentials(page, 'Create account', {
    email: `maximiliane.josephine.lindgren.${email}`,
    password,
  });
  await completeOnboarding(page, 'Maximiliane-Josephine Lindgren');
  await pressControl(page, 'Settings');
  await expect(getVisibleText(page, 'No export yet')).toBeVisible();
  await captureScreen(page, 'settings-long-name');
  await pressControl(page, 'Sign out');
  await enterText(page, 'Password', 'not my password');
  await pressControl(page.getByRole('dialog'), 'Sign out');
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-out-unconfirmed');
  await pressControl(page, 'Cancel');

  await pressControl(page, 'Delete account');
  await captureScreen(page, 'delete-account');
  await page
    .context()
    .route(`${API_URL}/account`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await pressControl(page, 'Delete my account');
  await captureScreen(page, 'delete-account-confirm');
  await pressControl(page, 'Delete account and diary');
  await expect(getControl(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'delete-account-offline');
  await pressControl(page, 'Retry');
  await expect(getControl(page, 'Keep my diary')).toBeVisible();
  await captureScreen(page, 'delete-account-unknown-outcome');

  await pressControl(page, 'Keep my diary');
  await pressControl(page, 'Continue to my diary');
  await pressControl(page, 'Settings');
  await pressControl(page, 'Sign out');
  await captureScreen(page, 'sign-out-session-ended');
  await pressControl(page, 'Cancel');
  await pressControl(page, 'Delete account');
  await captureScreen(page, 'delete-account-session-ended');
});
