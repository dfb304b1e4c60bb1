import { signIn } from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import { enterText, getControl, getVisibleText, pressControl } from '../support/controls';
import { reloadWithDatabaseFault } from '../support/database-faults';
import { reopenAfterDays, startMyPsoriasis } from '../support/programs';
import { expect, test } from '../support/test';

test('starting and ending a program', async ({ page }) => {
  await signIn(page, 'empty');
  await pressControl(page, /^No program running/);
  await expect(getVisibleText(page, 'Choose a program')).toBeVisible();
  await captureScreen(page, 'programs-empty');

  await pressControl(page, 'Start My treatment');
  await expect(getControl(page, 'Add your treatment')).toBeVisible();
  await captureScreen(page, 'program-start-no-treatment');
  await pressControl(page, 'Back');

  await pressControl(page, 'Start My psoriatic arthritis');
  await pressControl(page, 'Start today');
  await expect(getVisibleText(page, 'week 1 of 8 · day 1')).toBeVisible();
  await captureScreen(page, 'programs-first-day');

  await pressControl(page, 'End current program');
  await captureScreen(page, 'program-end');
  await pressControl(page, 'End program');
  await pressControl(page, 'See results');
  await expect(getVisibleText(page, 'Quality of life (DLQI)')).toBeVisible();
  await captureScreen(page, 'program-results-empty');
});

test('an active program', async ({ page }) => {
  await signIn(page, 'eightWeeks');
  await pressControl(page, /^My psoriasis, week 3/);
  await expect(getControl(page, 'End current program')).toBeVisible();
  await captureScreen(page, 'programs');

  await pressControl(page, 'See all eight weeks');
  await expect(getVisibleText(page, 'The eight weeks')).toBeVisible();
  await captureScreen(page, 'program-weeks');

  await pressControl(page, /^Breaking the itch cycle/);
  await expect(getVisibleText(page, 'Why scratching backfires')).toBeVisible();
  await captureScreen(page, 'program-guide');

  await pressControl(page, 'When to get help');
  await expect(getVisibleText(page, 'Get help now')).toBeVisible();
  await captureScreen(page, 'help');
  await pressControl(page, 'Back');

  await pressControl(page, /^Count your handprints/);
  await enterText(page, 'Head and neck', '12');
  await enterText(page, 'Arms', '2,5');
  await pressControl(page, 'Scalp', 'checkbox');
  await pressControl(page, 'More about your joints');
  await pressControl(page, 'Heel pain: Yes', 'radio');
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, 'Enter 10 or less.')).toBeVisible();
  await captureScreen(page, 'entry-program-questions');
});

test('past programs', async ({ page }) => {
  await signIn(page, 'tenYears');
  await pressControl(page, /^My psoriasis, week 3/);
  await expect(getVisibleText(page, 'Past programs')).toBeVisible();
  await captureScreen(page, 'programs-past');

  for (const name of ['psoriasis', 'psoriatic arthritis', 'treatment']) {
    await pressControl(page, new RegExp(`^My ${name}, Completed`));
    await expect(
      getControl(page, /^Chart/, 'img')
        .first()
        .locator('svg'),
    ).toBeVisible();
    await captureScreen(page, `program-results-${name.replace(' ', '-')}`);
    await pressControl(page, 'Back');
  }

  await pressControl(page, 'End current program');
  await pressControl(page, 'End program');
  await pressControl(page, 'Start My treatment');
  await expect(getVisibleText(page, 'Treatment to follow')).toBeVisible();
  await captureScreen(page, 'program-start');
});

test('the program card on Today', async ({ page }) => {
  await startMyPsoriasis(page);
  await pressControl(page, 'Back');
  await expect(getVisibleText(page, 'Fill in your starting DLQI')).toBeVisible();
  await captureScreen(page, 'today-program-started');

  await page.goto('/programs/start/my_psa');
  await expect(getVisibleText(page, /only one program runs at a time/)).toBeVisible();
  await captureScreen(page, 'program-start-blocked');

  await reopenAfterDays(page, 57);
  await expect(getVisibleText(page, 'My psoriasis completed')).toBeVisible();
  await captureScreen(page, 'today-program-completed');
});

test('Programs with a slow or failing database', async ({ page }) => {
  await signIn(page, 'empty');
  await pressControl(page, /^No program running/);

  await reloadWithDatabaseFault(page, { sqlFragment: 'program_runs', outcome: 'pending' });
  await expect(getControl(page, 'Loading', 'progressbar')).toBeVisible();
  await captureScreen(page, 'programs-loading');

  await reloadWithDatabaseFault(page, { sqlFragment: 'program_runs', outcome: 'error' });
  await expect(getVisibleText(page, 'This could not be loaded')).toBeVisible();
  await captureScreen(page, 'programs-read-error');
});
