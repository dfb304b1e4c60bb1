import { signIn } from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import { enterText, getControl, getVisibleText, pressControl } from '../support/controls';
import { reloadWithDatabaseFault } from '../support/database-faults';
import { buildLongTextDiary } from '../support/long-diary';
import { restoreDiary } from '../support/restore-diary';
import { expect, test } from '../support/test';

test('Doctor Summary without entries', async ({ page }) => {
  await signIn(page, 'empty');
  await pressControl(page, 'Summary');
  await expect(getVisibleText(page, 'No entries in this period')).toBeVisible();
  await captureScreen(page, 'summary-empty');

  await page.goto('/summary/photos?startDate=2026-01-01&endDate=2026-01-31');
  await expect(getVisibleText(page, 'No photos in this period')).toBeVisible();
  await captureScreen(page, 'summary-photos-empty');
});

test('Doctor Summary while it loads, and when a read fails', async ({ page }) => {
  await signIn(page, 'empty');
  await pressControl(page, 'Summary');

  await reloadWithDatabaseFault(page, { sqlFragment: 'total(', outcome: 'error' });
  await expect(getControl(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'summary-error');

  await reloadWithDatabaseFault(page, { sqlFragment: 'json_group_array', outcome: 'pending' });
  await expect(getControl(page, 'Loading', 'progressbar')).toBeVisible();
  await captureScreen(page, 'summary-loading');
});

test('Doctor Summary after eight weeks', async ({ page }) => {
  test.slow();
  await signIn(page, 'eightWeeks');
  await pressControl(page, 'Summary');

  await pressControl(page, /^Dates or program/);
  await captureScreen(page, 'summary-period');
  await pressControl(page, 'Close');

  await pressControl(page, /^Sections/);
  await captureScreen(page, 'summary-sections');
  await pressControl(page, 'Done');

  await pressControl(page, /^Things to discuss/);
  await enterText(page, 'Most important', 'The night-time itch is better but still wakes me.');
  await enterText(page, 'Second', 'My right knee swells after long walks. '.repeat(5));
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, 'Use at most 160 characters.')).toBeVisible();
  await captureScreen(page, 'summary-details-invalid');
  await enterText(page, 'Second', 'My right knee swells after long walks.');
  await pressControl(page, 'Save');

  await pressControl(page, 'Photos, None chosen');
  await getControl(page, /^Left elbow/, 'checkbox')
    .nth(0)
    .click();
  await getControl(page, /^Left elbow/, 'checkbox')
    .nth(2)
    .click();
  await captureScreen(page, 'summary-photos');
  await pressControl(page, 'Done');

  await expect(getControl(page, 'Photos, 2 chosen')).toBeVisible();
  await captureScreen(page, 'summary');

  await pressControl(page, 'Present');
  await expect(getControl(page, 'Close')).toBeVisible();
  await expect(getControl(page, 'Course', 'heading')).toBeVisible();
  await captureScreen(page, 'summary-present');

  await pressControl(page, 'Close');
  await captureScreen(page, 'summary-present-end');
});

test('Doctor Summary of ten years', async ({ page }) => {
  test.slow();
  await signIn(page, 'tenYears');
  await pressControl(page, 'Summary');
  await pressControl(page, 'All', 'radio');
  await expect(getControl(page, /^Show more.*Flare episodes$/)).toBeVisible();
  await captureScreen(page, 'summary-ten-years');
});

test('A PDF that cannot be made', async ({ page }) => {
  await signIn(page, 'oneWeek');
  await pressControl(page, 'Summary');
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('storage is full');
    };
  });
  await pressControl(page, 'Share PDF');
  await expect(getVisibleText(page, /^The PDF could not be made/)).toBeVisible();
  await captureScreen(page, 'summary-share-error');
});

test('Doctor Summary with long texts', async ({ page }) => {
  await restoreDiary(page, buildLongTextDiary());
  await pressControl(page, 'Summary');
  await expect(getControl(page, 'Course', 'heading')).toBeVisible();
  await captureScreen(page, 'summary-long-texts');
});
