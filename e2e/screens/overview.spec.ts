import type { Page } from '@playwright/test';

import { signIn } from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import { getControl, getVisibleText, pressControl } from '../support/controls';
import { reloadWithDatabaseFault } from '../support/database-faults';
import { expect, test } from '../support/test';

async function openOverview(page: Page, login: Parameters<typeof signIn>[1]): Promise<void> {
  await signIn(page, login);
  await pressControl(page, 'Overview', 'tab');
}

async function waitForTriggerSearch(page: Page): Promise<void> {
  await expect(
    getVisibleText(page, /^(Too early to tell|Your symptoms tend)/).first(),
  ).toBeVisible();
}

test('Overview without entries', async ({ page }) => {
  await openOverview(page, 'empty');
  await expect(getVisibleText(page, 'Log at least 3 days to see graphs.')).toBeVisible();
  await captureScreen(page, 'overview-empty');

  await pressControl(page, 'Open calendar');
  await expect(getControl(page, 'Previous month')).toBeVisible();
  await captureScreen(page, 'calendar-empty');
});

test('Overview while it loads, and when a read fails', async ({ page }) => {
  await openOverview(page, 'oneWeek');

  await reloadWithDatabaseFault(page, { sqlFragment: 'json_group_array(value)', outcome: 'error' });
  await expect(getControl(page, 'Retry')).toHaveCount(2);
  await captureScreen(page, 'overview-card-error');

  await reloadWithDatabaseFault(page, { sqlFragment: 'min("date")', outcome: 'pending' });
  await expect(getControl(page, 'Loading', 'progressbar')).toBeVisible();
  await captureScreen(page, 'overview-loading');
});

test('A pattern that is no longer found', async ({ page }) => {
  await signIn(page, 'empty');
  await page.goto('/trigger?source=field&factor=stress');
  await expect(getVisibleText(page, 'This pattern no longer stands out')).toBeVisible();
  await captureScreen(page, 'trigger-missing');
});

test('Overview after one week', async ({ page }) => {
  await openOverview(page, 'oneWeek');
  await waitForTriggerSearch(page);
  await captureScreen(page, 'overview-one-week');
});

test('Overview after eight weeks', async ({ page }) => {
  await openOverview(page, 'eightWeeks');
  await waitForTriggerSearch(page);
  await captureScreen(page, 'overview');

  await pressControl(page, /^Show a chart of/);
  await captureScreen(page, 'overview-answer-picker');
  await pressControl(page, 'Treatment taken', 'radio');

  await pressControl(page, /^Delay/);
  await captureScreen(page, 'overview-delay-picker');
  await pressControl(page, '2 days later', 'radio');

  await pressControl(page, /^Symptom to compare/);
  await captureScreen(page, 'overview-symptom-picker');
  await pressControl(page, 'Close');

  await pressControl(page, /^Lifestyle or wellbeing/);
  await captureScreen(page, 'overview-factor-picker');
  await pressControl(page, 'Smoking', 'radio');
  await getControl(page, /^Chart.*Joint pain/, 'img').tap({ position: { x: 50, y: 80 } });
  await expect(getControl(page, 'Open entry')).toBeVisible();
  await captureScreen(page, 'overview-selected-day');
});

test('Overview and calendar after ten years', async ({ page }) => {
  await openOverview(page, 'tenYears');
  await pressControl(page, 'All', 'radio');
  await expect(getVisibleText(page, /^Compared on 3,?\d{3} days/)).toBeVisible();
  await waitForTriggerSearch(page);
  await captureScreen(page, 'overview-ten-years');

  await pressControl(page, /after a stressful day/);
  await expect(getVisibleText(page, /^Compared on \d{3} days/)).toBeVisible();
  await captureScreen(page, 'trigger');
  await pressControl(page, 'Back');

  await pressControl(page, 'Open calendar');
  await pressControl(page, 'Previous month');
  await expect(getControl(page, 'Next month')).toBeEnabled();
  await captureScreen(page, 'calendar-month');

  await pressControl(page, 'Year', 'radio');
  await expect(getControl(page, 'Previous year')).toBeVisible();
  await captureScreen(page, 'calendar-year');
});
