import { TEST_LOGINS } from '../../apps/api/dev/test-logins';
import {
  createCredentials,
  readMailedCode,
  submitCredentials,
  waitForToday,
} from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import { enterText, getControl, getVisibleText, pressControl } from '../support/controls';
import { expect, test } from '../support/test';

test('Welcome, sign-up and onboarding', async ({ page }) => {
  const { email } = createCredentials();
  await page.goto('/');
  await expect(getControl(page, 'Create account')).toBeVisible();
  await captureScreen(page, 'welcome');

  await pressControl(page, 'Create account');
  await enterText(page, 'E-mail address', 'sam@');
  await pressControl(page, 'Create account');
  await captureScreen(page, 'sign-up-invalid');

  await enterText(page, 'E-mail address', email);
  await pressControl(page, 'E-mail me a code');
  await enterText(page, 'Code', '123');
  await captureScreen(page, 'sign-in-code');

  const code = await readMailedCode(email);
  await enterText(page, 'Code', code === '000000' ? '111111' : '000000');
  await expect(getVisibleText(page, /^That code is wrong/)).toBeVisible();
  await captureScreen(page, 'sign-in-code-refused');

  await enterText(page, 'Code', code);
  await pressControl(page, 'Continue');
  await expect(getVisibleText(page, 'Choose one to continue.')).toBeVisible();
  await captureScreen(page, 'onboarding-profile-invalid');
  await enterText(page, 'Display name', 'Maximiliane-Josephine Lindgren');
  await pressControl(page, 'Psoriasis', 'radio');
  await captureScreen(page, 'onboarding-profile');
  await pressControl(page, 'Continue');
  await captureScreen(page, 'onboarding-reminder');
  await pressControl(page, 'Daily reminder', 'switch');
  await expect(getControl(page, /^Reminder time,/)).toBeVisible();
  await captureScreen(page, 'onboarding-reminder-on');
  await pressControl(page, 'Continue');
  await captureScreen(page, 'onboarding-program');
  await pressControl(page, 'Start my diary');
  await waitForToday(page);
  await expect(getControl(page, /^Treatments,/)).toBeVisible();
  await captureScreen(page, 'today-empty');

  await page.evaluate(() => localStorage.removeItem('session-token'));
  await page.reload();
  await expect(getControl(page, 'Continue to my diary')).toBeVisible();
  await captureScreen(page, 'welcome-session-ended');
});

test('sign-up with an address that has an account', async ({ page }) => {
  await submitCredentials(page, 'Create account', TEST_LOGINS.empty);
  await expect(getControl(page, 'Sign in instead')).toBeVisible();
  await captureScreen(page, 'sign-up-address-taken');
});

test('failed sign-in', async ({ page, context }) => {
  await submitCredentials(page, 'Sign in', createCredentials());
  await expect(getVisibleText(page, /do not match/)).toBeVisible();
  await captureScreen(page, 'sign-in-refused');

  await context.setOffline(true);
  await pressControl(page, 'Sign in');
  await expect(getControl(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'sign-in-offline');
});
