import { expect, type Page } from '@playwright/test';

import { signUp, waitForToday } from './accounts';
import { getVisibleText, pressControl } from './controls';

const MILLISECONDS_PER_DAY = 86_400_000;

/** Leaves the Programs screen open. */
export async function startMyPsoriasis(page: Page): Promise<void> {
  await signUp(page);
  await pressControl(page, /^No program running/);
  await pressControl(page, 'Start My psoriasis');
  await pressControl(page, 'Start today');
  await expect(getVisibleText(page, 'week 1 of 8 · day 1')).toBeVisible();
}

export async function reopenAfterDays(page: Page, dayCount: number): Promise<void> {
  await page.clock.setSystemTime(Date.now() + dayCount * MILLISECONDS_PER_DAY);
  await page.goto('/');
  await waitForToday(page);
}
