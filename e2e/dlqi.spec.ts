import { signIn } from './support/accounts';
import { getControl, getVisibleText, pressControl } from './support/controls';
import { advanceDlqi, answerDlqiItem } from './support/dlqi';
import { expect, test } from './support/test';

test.describe('questionnaire', () => {
  test.beforeEach(async ({ page }) => {
    await signIn(page, 'empty');
    await pressControl(page, 'DLQI');
    await pressControl(page, 'Start questionnaire');
  });

  test('acceptance 9: ten answers of 1 total 10, in the moderate band', async ({ page }) => {
    await advanceDlqi(page, 1, 10);
    await answerDlqiItem(page, 10);

    await pressControl(page, 'Submit');

    await expect(getControl(page, 'DLQI score 10 of 30', 'img')).toBeVisible();
    await expect(getControl(page, 'Moderate effect', 'heading')).toBeVisible();
  });

  test('acceptance 9: Submit is disabled while an item is blank', async ({ page }) => {
    await advanceDlqi(page, 1, 10);

    await expect(getControl(page, 'Submit')).toBeDisabled();
  });

  test('resumes at the first unanswered item after a restart', async ({ page }) => {
    await advanceDlqi(page, 1, 4);
    await pressControl(page, 'Close');
    await getControl(page, 'Continue (3 of 10 answered)').waitFor();

    await page.reload();
    await pressControl(page, 'Continue (3 of 10 answered)');

    await expect(getControl(page, 'Question 4 of 10', 'progressbar')).toBeVisible();
  });
});

test('deleting the only result returns to the introduction', async ({ page }) => {
  await signIn(page, 'oneWeek');
  await pressControl(page, 'DLQI');
  await pressControl(page, /, score \d+,/);

  await pressControl(page, 'Delete result');
  await pressControl(page, 'Delete');

  await expect(getVisibleText(page, 'How much does your skin affect your life?')).toBeVisible();
});
