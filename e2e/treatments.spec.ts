import type { Page } from '@playwright/test';

import { signIn, waitForToday } from './support/accounts';
import { enterText, getControl, getVisibleText, pressControl } from './support/controls';
import { expect, test } from './support/test';
import { beginTreatment, getPreviewDates, openTreatment } from './support/treatments';

const SATURDAY = '2027-01-09';
const CREAM = { name: 'Cream', kind: 'Cream or ointment', schedule: 'Every day' };
const INJECTION = { name: 'Pen', kind: 'Injection', schedule: 'At an interval' };

async function setDeviceDate(page: Page, date: string): Promise<void> {
  await page.clock.setFixedTime(`${date}T18:00+01:00`);
}

async function reopenOn(page: Page, date: string): Promise<void> {
  await setDeviceDate(page, date);
  await page.goto('/');
  await waitForToday(page);
}

async function saveAndReturnToToday(page: Page): Promise<void> {
  await pressControl(page, 'Save');
  await pressControl(page, 'Back');
}

async function expectDoseCount(page: Page, label: string, count: number): Promise<void> {
  await expect(getVisibleText(page, `${count}${label}`)).toBeVisible();
}

test.describe('a new diary', () => {
  test.beforeEach(async ({ page }) => {
    await setDeviceDate(page, SATURDAY);
    await signIn(page, 'empty');
  });

  test('one tap on Today marks a dose taken, and Undo reverts it', async ({ page }) => {
    await beginTreatment(page, CREAM);
    await saveAndReturnToToday(page);

    await pressControl(page, 'Mark taken: Cream');
    await expect(getControl(page, 'Cream, Taken at 18:00')).toBeVisible();

    await pressControl(page, 'Undo');
    await expect(getControl(page, 'Mark taken: Cream')).toBeVisible();
  });

  test('an unrecorded weekly medicine is not due on the next day', async ({ page }) => {
    await beginTreatment(page, { name: 'Tablets', kind: 'Tablet', schedule: 'On set weekdays' });
    await pressControl(page, 'Saturday', 'checkbox');
    await saveAndReturnToToday(page);
    await expect(getControl(page, 'Mark taken: Tablets')).toBeVisible();

    await reopenOn(page, '2027-01-10');

    await expect(getVisibleText(page, 'Next: Tablets, Sat 16 Jan')).toBeVisible();
    await expect(getControl(page, /^Mark taken/)).toBeHidden();
  });

  test('the editor previews weeks 0 and 4, then every 12 weeks', async ({ page }) => {
    await beginTreatment(page, INJECTION);

    await enterText(page, 'Weeks between doses', '12');
    await pressControl(page, 'Starting doses', 'switch');
    await pressControl(page, 'Week 4', 'checkbox');

    await expect(getPreviewDates(page)).toHaveText([
      'Today',
      'Saturday 6 February',
      'Saturday 1 May',
      'Saturday 24 July',
      'Saturday 16 October',
      /8 January 2028$/,
    ]);
  });

  test('a due injection shows the site of the previous one', async ({ page }) => {
    await beginTreatment(page, INJECTION);
    await enterText(page, 'Weeks between doses', '2');
    await saveAndReturnToToday(page);
    await pressControl(page, 'Mark taken: Pen');
    await pressControl(page, 'Left thigh', 'radio');
    await expect(getVisibleText(page, 'Taken at 18:00 · Left thigh')).toBeVisible();

    await reopenOn(page, '2027-01-23');

    await expect(getVisibleText(page, 'Previous site: left thigh')).toBeVisible();
  });

  for (const [answer, expectedDate] of [
    ['Move later dates', 'Saturday 23 January'],
    ['Keep the dates', 'Wednesday 20 January'],
  ] as const) {
    test(`"${answer}" after a late dose makes the next one ${expectedDate}`, async ({ page }) => {
      await beginTreatment(page, { ...INJECTION, startDate: '2027-01-06' });
      await enterText(page, 'Weeks between doses', '2');
      await pressControl(page, 'Save');
      await openTreatment(page, 'Pen');

      await pressControl(page, 'Log a dose');
      await pressControl(page, 'Save');
      await pressControl(page, new RegExp(`^${answer},`));

      await expectDoseCount(page, 'Taken', 1);
      await expect(getVisibleText(page, expectedDate)).toBeVisible();
    });
  }

  test('a dose of an earlier day can be skipped', async ({ page }) => {
    await beginTreatment(page, { ...CREAM, startDate: '2027-01-06' });
    await pressControl(page, 'Save');
    await openTreatment(page, 'Cream');

    await pressControl(page, 'Thursday 7 January, Not recorded');
    await pressControl(page, 'Skipped', 'radio');
    await pressControl(page, 'Save');

    await expectDoseCount(page, 'Skipped', 1);
    await expectDoseCount(page, 'Not recorded', 2);
  });

  test('a schedule change keeps the doses of earlier days', async ({ page }) => {
    await beginTreatment(page, { ...CREAM, startDate: '2027-01-06' });
    await pressControl(page, 'Save');
    await openTreatment(page, 'Cream');

    await pressControl(page, 'Change schedule');
    await pressControl(page, 'On set weekdays', 'radio');
    await pressControl(page, 'Monday', 'checkbox');
    await pressControl(page, 'Save');

    await expect(getVisibleText(page, 'Schedule changes')).toBeVisible();
    await expectDoseCount(page, 'Not recorded', 3);
  });

  test('a stopped treatment is listed with its reason', async ({ page }) => {
    await beginTreatment(page, CREAM);
    await pressControl(page, 'Save');
    await openTreatment(page, 'Cream');

    await pressControl(page, 'Stop treatment');
    await pressControl(page, 'Cost or supply', 'radio');
    await pressControl(page, 'Mark as stopped');
    await pressControl(page, 'Back');

    await expect(getControl(page, /^Cream, .*Cost or supply$/s)).toBeVisible();
  });
});

test.describe('a diary of eight weeks', () => {
  test.beforeEach(({ page }) => signIn(page, 'eightWeeks'));

  test('the answer in Daily Entry is the dose record that Today shows', async ({ page }) => {
    await pressControl(page, 'Log today');

    await pressControl(page, 'Evening cream: Skipped', 'radio');
    await pressControl(page, 'Close');

    await expect(getControl(page, 'Evening cream, Skipped')).toBeVisible();
  });

  test('the page of a treatment lists a side effect from Daily Entry', async ({ page }) => {
    await pressControl(page, 'Log today');
    await pressControl(page, 'All clear: skin');
    await pressControl(page, 'All clear: joints and nails');
    await enterText(page, 'Side effects', 'Headache');
    await pressControl(page, 'Save');

    await pressControl(page, /^Treatments,/);
    await openTreatment(page, 'Evening cream');

    await expect(getVisibleText(page, 'Headache')).toBeVisible();
  });

  test('the page of a treatment compares before and since, with day counts', async ({ page }) => {
    await pressControl(page, /^Treatments,/);

    await openTreatment(page, 'Evening cream');

    await expect(getVisibleText(page, /^\d+ logged days before, \d+ since$/)).toBeVisible();
    await expect(getVisibleText(page, /^\d\.\d → \d\.\d$/)).toHaveCount(3);
  });

  test('the Overview chart marks a start and a stop', async ({ page }) => {
    await pressControl(page, 'Overview', 'tab');

    const chart = getControl(
      page,
      /Stopped Coal tar ointment on .* Started Evening cream on/,
      'img',
    );

    await expect(chart.first()).toBeVisible();
  });
});
