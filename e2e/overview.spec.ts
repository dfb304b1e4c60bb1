import type { Page } from '@playwright/test';

import { signIn } from './support/accounts';
import { getControl, getVisibleText, pressControl, setSlider } from './support/controls';
import { expect, test } from './support/test';

/** Logs the week strip's earliest unlogged day once for each rating. */
async function logDays(page: Page, ratings: number[]): Promise<void> {
  for (const rating of ratings) {
    await getControl(page, /not logged$/)
      .first()
      .click();
    await pressControl(page, 'All clear: skin');
    await setSlider(page, 'Joint pain', rating);
    await setSlider(page, 'Stress', rating);
    await pressControl(page, 'Save');
    await expect(getControl(page, new RegExp(`score ${(rating / 5).toFixed(1)}$`))).toBeVisible();
  }
}

test('acceptance 6: the comparison shows "not enough data" at 5 logged days and r at 7', async ({
  page,
}) => {
  await signIn(page, 'empty');
  await logDays(page, [1, 2, 3, 4, 5]);
  await pressControl(page, 'Overview', 'tab');
  await expect(getVisibleText(page, 'not enough data')).toBeVisible();

  await pressControl(page, 'Today', 'tab');
  await logDays(page, [6, 7]);
  await pressControl(page, 'Overview', 'tab');

  await expect(getVisibleText(page, 'r = 1.00')).toBeVisible();
  await expect(getVisibleText(page, /on 7 days.*association, not cause/)).toBeVisible();
});

test('touching a chart shows the values of that day and opens its entry', async ({ page }) => {
  await signIn(page, 'empty');
  await logDays(page, [2, 9, 4]);
  await pressControl(page, 'Overview', 'tab');
  const chart = getControl(page, /^Chart.*Joint pain/, 'img');
  const twoWeekLabel = (await chart.getAttribute('aria-label'))!;
  await pressControl(page, 'All', 'radio');
  await expect(chart).not.toHaveAttribute('aria-label', twoWeekLabel);
  await expect(chart.locator('svg')).toBeVisible();

  // The second of seven days.
  await chart.tap({ position: { x: 90, y: 80 } });
  await expect(getControl(page, 'Selected day', 'group')).toContainText('Joint pain9');
  await pressControl(page, 'Open entry');

  await expect(getControl(page, 'Joint pain', 'slider')).toHaveAttribute('aria-valuenow', '9');
});

test('a possible trigger opens the comparison chart behind it', async ({ page }) => {
  await signIn(page, 'tenYears');
  await pressControl(page, 'Overview', 'tab');

  await pressControl(page, /higher two days after a stressful day/);

  await expect(getControl(page, 'Delay, 2 days later')).toBeVisible();
  await expect(getControl(page, /^Chart.*Stress, 2 days earlier/, 'img')).toBeVisible();
});

test('the year grid leads to the entry of a day outside the edit window', async ({ page }) => {
  await signIn(page, 'tenYears');
  await pressControl(page, 'Overview', 'tab');
  await pressControl(page, 'Open calendar');
  await pressControl(page, 'Year', 'radio');
  await pressControl(page, 'Previous year');
  const previousYear = new Date().getFullYear() - 1;

  await pressControl(page, new RegExp(`^March ${previousYear}`));
  await getControl(page, /March, score/)
    .first()
    .click();

  await expect(getControl(page, /^Symptom score .* of 10$/, 'img')).toBeVisible();
});
