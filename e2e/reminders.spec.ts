import type { Page } from '@playwright/test';

import { createCredentials, signIn, submitCredentials } from './support/accounts';
import {
  enterText,
  getControl,
  getVisibleText,
  pickDateOrTime,
  pressControl,
} from './support/controls';
import { expect, test } from './support/test';

async function listPendingTimes(page: Page): Promise<string[]> {
  const json = await page.evaluate(() => localStorage.getItem('pendingReminders'));
  return (JSON.parse(json ?? '[]') as { time: string }[]).map(({ time }) => time);
}

test('a reminder time chosen in Onboarding is scheduled', async ({ page }) => {
  await submitCredentials(page, 'Create account', createCredentials());
  await enterText(page, 'Display name', 'Sam');
  await pressControl(page, 'Psoriasis', 'radio');
  await pressControl(page, 'Continue');

  await pressControl(page, 'Daily reminder', 'switch');
  await pickDateOrTime(page, 'Reminder time', '07:45');
  await pressControl(page, 'Continue');
  await pressControl(page, 'Start my diary');

  await expect.poll(() => listPendingTimes(page)).toEqual(Array(60).fill('07:45'));
});

test('the Settings switch stays off and explains a denied permission', async ({ page }) => {
  await signIn(page, 'empty');
  await pressControl(page, 'Settings');
  await page.evaluate(() => localStorage.setItem('reminderPermission', 'denied'));

  await pressControl(page, 'Daily reminder', 'switch');

  await expect(getVisibleText(page, 'Notifications are off for Psolace')).toBeVisible();
  await expect(getControl(page, 'Daily reminder', 'switch')).not.toBeChecked();
});

test('a tapped dose reminder returns from another screen to Today', async ({ page }) => {
  await signIn(page, 'empty');
  await pressControl(page, 'Notes');
  await getVisibleText(page, 'No notes yet').waitFor();

  await page.evaluate(() => dispatchEvent(new CustomEvent('remindertap', { detail: '/' })));

  await expect(getControl(page, 'Log today')).toBeVisible();
});
