import { signIn } from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import { getControl, getVisibleText } from '../support/controls';
import { reloadWithDatabaseFault } from '../support/database-faults';
import { expect, test } from '../support/test';

test('an unknown link', async ({ page }) => {
  await page.goto('/unknown');
  await expect(getVisibleText(page, 'This page does not exist')).toBeVisible();
  await captureScreen(page, 'not-found');
});

test('a slow or failing database', async ({ page }) => {
  await signIn(page, 'empty');

  await reloadWithDatabaseFault(page, { sqlFragment: 'daily_entries', outcome: 'pending' });
  await expect(getControl(page, 'Loading', 'progressbar').first()).toBeVisible();
  await captureScreen(page, 'today-loading');

  await reloadWithDatabaseFault(page, { sqlFragment: 'daily_entries', outcome: 'error' });
  await expect(getVisibleText(page, 'This could not be loaded').first()).toBeVisible();
  await captureScreen(page, 'today-read-error');

  await reloadWithDatabaseFault(page, { sqlFragment: 'secure_delete', outcome: 'error' });
  await expect(getVisibleText(page, 'Your diary could not be opened')).toBeVisible();
  await captureScreen(page, 'diary-error');
});

test('the calendar with a slow or failing database', async ({ page }) => {
  await signIn(page, 'empty');
  await page.goto('/calendar');

  await reloadWithDatabaseFault(page, { sqlFragment: 'daily_entries', outcome: 'pending' });
  await expect(getControl(page, 'Loading', 'progressbar')).toBeVisible();
  await captureScreen(page, 'calendar-loading');

  await reloadWithDatabaseFault(page, { sqlFragment: 'daily_entries', outcome: 'error' });
  await expect(getVisibleText(page, 'This could not be loaded')).toBeVisible();
  await captureScreen(page, 'calendar-read-error');
});
