import type { Page } from '@playwright/test';

import { createCredentials, submitCredentials } from './support/accounts';
import { enterText, getControl, getVisibleText, pressControl } from './support/controls';
import { reopenAfterDays, startMyPsoriasis } from './support/programs';
import { expect, test } from './support/test';

async function saveAllClearEntry(page: Page): Promise<void> {
  await pressControl(page, 'All clear: skin');
  await pressControl(page, 'All clear: joints and nails');
  await pressControl(page, 'Save');
}

test('acceptance 3: one program runs at a time', async ({ page }) => {
  await startMyPsoriasis(page);

  await expect(getControl(page, 'Start My psoriatic arthritis')).toBeDisabled();
  await expect(getControl(page, 'Start My treatment')).toBeDisabled();
  await expect(getControl(page, 'End current program')).toBeEnabled();
});

test('acceptance 4: a run is completed 57 days later and shows its adherence', async ({ page }) => {
  await startMyPsoriasis(page);
  await pressControl(page, 'Back');
  await pressControl(page, 'Log today');
  await saveAllClearEntry(page);
  await expect(getVisibleText(page, 'Today is logged')).toBeVisible();

  await reopenAfterDays(page, 57);
  await pressControl(page, 'Choose your next program');

  await expect(getVisibleText(page, 'Completed')).toBeVisible();
  await expect(getVisibleText(page, 'Diary adherence 2% · 1 of 56 days logged')).toBeVisible();
});

test('a task opens its screen and is completed by the saved entry', async ({ page }) => {
  await startMyPsoriasis(page);

  await pressControl(page, 'Count your handprints, not done');
  await enterText(page, 'Arms', '2,5');
  await saveAllClearEntry(page);

  await expect(getControl(page, 'Count your handprints, done')).toBeVisible();
});

test('a task scrolls a logged day to its question', async ({ page }) => {
  await startMyPsoriasis(page);
  await pressControl(page, 'Count your handprints, not done');
  await saveAllClearEntry(page);

  await pressControl(page, 'Count your handprints, not done');

  await expect(getVisibleText(page, 'Affected area in handprints')).toBeInViewport();
});

test('the photo task opens the photo journal', async ({ page }) => {
  await startMyPsoriasis(page);
  await reopenAfterDays(page, 8);
  await pressControl(page, /^My psoriasis, week 2/);

  await pressControl(page, 'Take this week’s photo, not done');

  await expect(getControl(page, 'Photo journal', 'heading')).toBeVisible();
});

test('"My treatment", chosen in onboarding, starts once a treatment is added', async ({ page }) => {
  await submitCredentials(page, 'Create account', createCredentials());
  await enterText(page, 'Display name', 'Sam');
  await pressControl(page, 'Both', 'radio');
  await pressControl(page, 'Continue');
  await expect(getControl(page, 'Step 2 of 3', 'progressbar')).toBeVisible();
  await pressControl(page, 'Continue');
  await pressControl(page, 'My treatment', 'radio');
  await pressControl(page, 'Start my diary');

  await pressControl(page, 'Add your treatment');
  await enterText(page, 'Name', 'Evening cream');
  await pressControl(page, /^Cream/, 'radio');
  await pressControl(page, 'Every day', 'radio');
  await pressControl(page, 'Save');
  await pressControl(page, 'Start today');

  await expect(getControl(page, 'My treatment, week 1 of 8 · day 1')).toBeVisible();
});
