import { signIn } from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import { getControl, pressControl } from '../support/controls';
import { expect, test } from '../support/test';

test('Reminder settings', async ({ page }) => {
  await signIn(page, 'empty');
  await pressControl(page, 'Settings');
  await pressControl(page, 'Daily reminder', 'switch');
  await expect(getControl(page, /^Reminder time,/)).toBeVisible();
  await captureScreen(page, 'reminder-on');

  await page.evaluate(() => localStorage.setItem('reminderPermission', 'undetermined'));
  await page.reload();
  await expect(getControl(page, 'Turn on reminders')).toBeVisible();
  await captureScreen(page, 'reminder-not-allowed');

  await page.evaluate(() => localStorage.setItem('reminderPermission', 'denied'));
  await page.reload();
  await expect(getControl(page, 'Open settings')).toBeVisible();
  await expect(getControl(page, /No export yet/)).toBeVisible();
  await captureScreen(page, 'reminder-denied');
});
