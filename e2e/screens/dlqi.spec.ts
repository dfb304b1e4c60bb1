import { signIn } from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import { getControl, getVisibleText, pressControl } from '../support/controls';
import { reloadWithDatabaseFault } from '../support/database-faults';
import { advanceDlqi, answerDlqiItem } from '../support/dlqi';
import { expect, test } from '../support/test';

test('DLQI questionnaire', async ({ page }) => {
  await signIn(page, 'empty');
  await pressControl(page, 'DLQI');
  await expect(getControl(page, 'Start questionnaire')).toBeVisible();
  await captureScreen(page, 'dlqi-empty');

  await pressControl(page, 'Start questionnaire');
  await advanceDlqi(page, 1, 4);
  await answerDlqiItem(page, 4);
  await captureScreen(page, 'dlqi-question');

  await advanceDlqi(page, 4, 7);
  await pressControl(page, 'No', 'radio');
  await pressControl(page, 'Close');
  await pressControl(page, 'Continue (6 of 10 answered)');
  await expect(getControl(page, 'Start over')).toBeVisible();
  await captureScreen(page, 'dlqi-follow-up-resumed');

  await advanceDlqi(page, 7, 10);
  await answerDlqiItem(page, 10);
  await pressControl(page, 'Submit');
  await expect(getControl(page, 'History', 'heading')).toBeVisible();
  await captureScreen(page, 'dlqi-first-result');
});

test('DLQI history', async ({ page }) => {
  await signIn(page, 'eightWeeks');
  await pressControl(page, 'DLQI');
  await expect(getControl(page, 'History', 'heading')).toBeVisible();
  await captureScreen(page, 'dlqi');

  await getControl(page, /, score \d+,/)
    .last()
    .click();
  await expect(getControl(page, 'Your answers', 'heading')).toBeVisible();
  await captureScreen(page, 'dlqi-result');

  await pressControl(page, 'Delete result');
  await captureScreen(page, 'dlqi-delete');
});

test('DLQI history of ten years', async ({ page }) => {
  await signIn(page, 'tenYears');
  await pressControl(page, 'DLQI');
  await expect(getControl(page, 'Show earlier results')).toBeVisible();
  await captureScreen(page, 'dlqi-ten-years');
});

test('DLQI with a slow or failing database', async ({ page }) => {
  await signIn(page, 'empty');
  await pressControl(page, 'DLQI');

  await reloadWithDatabaseFault(page, { sqlFragment: 'into "dlqi_responses"', outcome: 'error' });
  await pressControl(page, 'Start questionnaire');
  await advanceDlqi(page, 1, 10);
  await answerDlqiItem(page, 10);
  await pressControl(page, 'Submit');
  await expect(getVisibleText(page, /^This could not be saved/)).toBeVisible();
  await captureScreen(page, 'dlqi-save-error');

  await pressControl(page, 'Close');
  await reloadWithDatabaseFault(page, { sqlFragment: 'from "dlqi_responses"', outcome: 'pending' });
  await expect(getControl(page, 'Loading', 'progressbar')).toBeVisible();
  await captureScreen(page, 'dlqi-loading');

  await reloadWithDatabaseFault(page, { sqlFragment: 'from "dlqi_responses"', outcome: 'error' });
  await expect(getControl(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'dlqi-read-error');
});
