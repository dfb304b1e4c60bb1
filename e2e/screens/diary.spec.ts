import { addDays, toLocalDate } from '@psolace/core/dates';

import { signIn } from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import { enterText, getVisibleText, pressControl, setSlider } from '../support/controls';
import { expect, test } from '../support/test';

test('Today and Daily Entry', async ({ page }) => {
  await signIn(page, 'eightWeeks');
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
