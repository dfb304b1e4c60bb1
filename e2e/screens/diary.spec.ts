import { addDays, toLocalDate } from '@psolace/core/dates';

import { signIn, signUp } from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import {
  enterText,
  getControl,
  getVisibleText,
  pressControl,
  setSlider,
} from '../support/controls';
import { reloadWithDatabaseFault } from '../support/database-faults';
import { reopenAfterDays } from '../support/programs';
import { expect, test } from '../support/test';

test('Today and Daily Entry', async ({ page }) => {
  await signIn(page, 'eightWeeks');
  await expect(getVisibleText(page, 'Keep a copy of your diary')).toBeVisible();
  await expect(getControl(page, 'Loading', 'progressbar')).toHaveCount(0);
  await captureScreen(page, 'today');

  await pressControl(page, 'Log today');
  await setSlider(page, 'Redness', 7);
  await setSlider(page, 'Scaling', 5);
  await setSlider(page, 'Itching', 8);
  await setSlider(page, 'Joint pain', 4);
  await setSlider(page, 'Stress', 6);
  await captureScreen(page, 'entry');

  await pressControl(page, 'Joint swelling', 'switch');
  await pressControl(page, /^Swollen joints/);
  await pressControl(page, 'Right knee', 'checkbox');
  await captureScreen(page, 'entry-joint-picker');
  await pressControl(page, 'Done');

  await pressControl(page, 'Add your own tag');
  await enterText(page, 'Tag', 'Swimming');
  await captureScreen(page, 'entry-new-tag');
  await pressControl(page, 'Add tag');

  await enterText(page, 'Sleep hours', '30');
  await pressControl(page, 'Close');
  await pressControl(page, 'Log today');
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, 'Enter 24 or less.')).toBeVisible();
  await captureScreen(page, 'entry-draft-invalid');

  await enterText(page, 'Sleep hours', '7,5');
  await setSlider(page, 'Skin pain', 6);
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, 'Today is logged')).toBeVisible();
  await captureScreen(page, 'today-logged');
});

test('days outside the edit window', async ({ page }) => {
  const today = toLocalDate(new Date());
  await signIn(page, 'eightWeeks');

  for (const { name, dayOffset, text } of [
    { name: 'entry-read-only', dayOffset: -33, text: 'Also recorded' },
    { name: 'entry-read-only-empty', dayOffset: -400, text: 'Nothing was logged on this day' },
    { name: 'entry-future', dayOffset: 2, text: 'This day is still to come' },
  ]) {
    await page.goto(`/entry/${addDays(today, dayOffset)}`);
    await expect(getVisibleText(page, text)).toBeVisible();
    await captureScreen(page, name);
  }
});

test('a long name, tag and note', async ({ page }) => {
  await signUp(page, 'Maximiliane Wolkenstein-Okafor');
  await captureScreen(page, 'today-long-name');

  await pressControl(page, 'Log today');
  await pressControl(page, 'All clear: skin');
  await setSlider(page, 'Joint pain', 10);
  await pressControl(page, 'Joint swelling', 'switch');
  await pressControl(page, /^Swollen joints/);
  for (const joint of ['Left middle finger', 'Right little finger', 'Left fourth toe']) {
    await pressControl(page, joint, 'checkbox');
  }
  await pressControl(page, 'Done');
  await pressControl(page, 'Add your own tag');
  await enterText(page, 'Tag', 'Overnight flight to Wellington');
  await pressControl(page, 'Add tag');
  await enterText(page, 'Diet note', 'A late and very spicy dinner with two coffees after it');
  await enterText(page, 'Note', 'The itch woke me twice, and my hands were stiff. '.repeat(8));
  await captureScreen(page, 'entry-long-text');
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, 'Today is logged')).toBeVisible();

  const date = await page.evaluate(() => new Date().toLocaleDateString('sv'));
  await reopenAfterDays(page, 40);
  await page.goto(`/entry/${date}`);
  await expect(getVisibleText(page, 'Also recorded')).toBeVisible();
  await captureScreen(page, 'entry-read-only-long-text');
});

test('Daily Entry with a slow or failing database', async ({ page }) => {
  await signIn(page, 'empty');
  await pressControl(page, 'Log today');
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, /^Check redness/)).toBeVisible();
  await captureScreen(page, 'entry-unrated');

  await reloadWithDatabaseFault(page, { sqlFragment: 'into "daily_entries"', outcome: 'error' });
  await pressControl(page, 'All clear: skin');
  await pressControl(page, 'All clear: joints and nails');
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, /^This could not be saved/)).toBeVisible();
  await captureScreen(page, 'entry-save-error');

  await reloadWithDatabaseFault(page, { sqlFragment: 'drafts', outcome: 'pending' });
  await expect(getControl(page, 'Loading', 'progressbar')).toBeVisible();
  await captureScreen(page, 'entry-loading');

  await reloadWithDatabaseFault(page, { sqlFragment: 'drafts', outcome: 'error' });
  await expect(getVisibleText(page, 'This could not be loaded')).toBeVisible();
  await captureScreen(page, 'entry-read-error');
});
