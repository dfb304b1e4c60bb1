import { signIn } from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import {
  enterText,
  getControl,
  getVisibleText,
  pickDateOrTime,
  pressControl,
} from '../support/controls';
import { reloadWithDatabaseFault } from '../support/database-faults';
import { test } from '../support/test';
import { beginTreatment, openTreatment } from '../support/treatments';

const LONG_NAME = 'Calcipotriol and betamethasone foam for the scalp';

test('the treatment editor', async ({ page }) => {
  await signIn(page, 'empty');
  await pressControl(page, /^Treatments,/);
  await getVisibleText(page, 'No treatments yet').waitFor();
  await captureScreen(page, 'treatments-empty');

  await pressControl(page, 'Add treatment');
  await pressControl(page, 'Save');
  await captureScreen(page, 'treatment-editor-invalid');

  await enterText(page, 'Name', LONG_NAME);
  await pressControl(page, 'Cream or ointment', 'radio');
  await pressControl(page, 'On set weekdays', 'radio');
  await pressControl(page, 'Monday', 'checkbox');
  await pressControl(page, 'Thursday', 'checkbox');
  await pressControl(page, 'Days change later', 'switch');
  await enterText(page, 'Weeks until the change', '2');
  await pressControl(getControl(page, 'Days after that', 'group'), 'Monday', 'checkbox');
  await captureScreen(page, 'treatment-editor-weekly');

  await pressControl(page, 'Every day', 'radio');
  await pressControl(page, 'Twice a day', 'radio');
  await pressControl(page, 'Fixed course', 'switch');
  await enterText(page, 'Number of days', '28');
  await captureScreen(page, 'treatment-editor-daily');

  await pressControl(page, 'Save');
  await openTreatment(page, LONG_NAME);
  await captureScreen(page, 'treatment-new');

  await pressControl(page, 'Delete treatment');
  await captureScreen(page, 'treatment-delete');
});

test('injections and doses as needed', async ({ page }) => {
  await page.clock.setFixedTime('2027-01-09T18:00+01:00');
  await signIn(page, 'empty');
  await beginTreatment(page, {
    name: 'Moisturiser',
    kind: 'Cream or ointment',
    schedule: 'As needed',
  });
  await pressControl(page, 'Save');
  await pressControl(page, 'Back');
  await beginTreatment(page, {
    name: 'Injection pen',
    kind: 'Injection',
    startDate: '2027-01-02',
    schedule: 'At an interval',
  });
  await enterText(page, 'Weeks between doses', '2');
  await pressControl(page, 'Starting doses', 'switch');
  await pressControl(page, 'Week 1', 'checkbox');
  await captureScreen(page, 'treatment-editor-interval');

  await pressControl(page, 'Save');
  await openTreatment(page, 'Injection pen');
  await pressControl(page, 'Log a dose');
  await pickDateOrTime(page, 'Taken on', '2027-01-04');
  await pressControl(page, 'Left thigh', 'radio');
  await captureScreen(page, 'dose-log');

  await pressControl(page, 'Save');
  await captureScreen(page, 'dose-late');

  await pressControl(page, /^Keep the dates/);
  await pressControl(page, 'Back');
  await pressControl(page, 'Back');
  await pressControl(page, 'Log a dose: Moisturiser');
  await getVisibleText(page, '1 dose logged').waitFor();
  await captureScreen(page, 'today-injection-due');

  await pressControl(page, 'Mark taken: Injection pen');
  await getControl(page, 'Injection site', 'radiogroup').waitFor();
  await captureScreen(page, 'today-injection-site');

  await pressControl(page, 'Right thigh', 'radio');
  await pressControl(page, 'Log today');
  await getControl(page, 'Injection pen: Taken', 'radio').waitFor();
  await captureScreen(page, 'entry-treatment');
});

test('treatments with a history', async ({ page }) => {
  await signIn(page, 'eightWeeks');
  await pressControl(page, /^Treatments,/);
  await getVisibleText(page, 'Past').waitFor();
  await captureScreen(page, 'treatments');

  await openTreatment(page, 'Coal tar ointment');
  await captureScreen(page, 'treatment-stopped');

  await pressControl(page, 'All doses');
  await getControl(page, 'All doses', 'heading').waitFor();
  await captureScreen(page, 'treatment-doses');

  await pressControl(page, 'Back');
  await pressControl(page, 'Back');
  await openTreatment(page, 'Evening cream');
  await captureScreen(page, 'treatment');

  await getControl(page, /Taken at/)
    .first()
    .click();
  await getControl(page, 'Skipped', 'radio').waitFor();
  await captureScreen(page, 'dose-edit');

  await pressControl(page, 'Close');
  await pressControl(page, 'Stop treatment');
  await pressControl(page, 'Symptoms improved', 'radio');
  await captureScreen(page, 'treatment-stop');

  await pressControl(page, 'Close');
  await pressControl(page, 'Change schedule');
  await pressControl(page, 'Twice a day', 'radio');
  await captureScreen(page, 'treatment-schedule-change');
});

test('editing and restarting a treatment', async ({ page }) => {
  await signIn(page, 'eightWeeks');
  await pressControl(page, /^Treatments,/);
  await openTreatment(page, 'Injection pen');
  await pressControl(page, 'Change schedule');
  await enterText(page, 'Weeks between doses', '4');
  await captureScreen(page, 'treatment-short-gap');

  await pressControl(page, 'Save');
  await captureScreen(page, 'treatment-short-gap-confirmation');

  await pressControl(page, 'Save anyway');
  await pressControl(page, 'Edit treatment');
  await getControl(page, 'Tablet', 'radio').waitFor();
  await captureScreen(page, 'treatment-edit');

  await pressControl(page, 'Close');
  await pressControl(page, 'Back');
  await openTreatment(page, 'Coal tar ointment');
  await pressControl(page, 'Start again');
  await getControl(page, 'Tablet', 'radio').waitFor();
  await captureScreen(page, 'treatment-restart');

  await pressControl(page, 'Close');
  await openTreatment(page, 'Evening cream');
  // The sample diary has too few side effects for the page to link to their list.
  await page.goto(`${page.url()}/side-effects`);
  await getVisibleText(page, 'Stinging').first().waitFor();
  await captureScreen(page, 'treatment-side-effects');
});

test('a planned treatment', async ({ page }) => {
  await page.clock.setFixedTime('2027-01-09T18:00+01:00');
  await signIn(page, 'empty');
  await beginTreatment(page, {
    name: LONG_NAME,
    kind: 'Cream or ointment',
    startDate: '2027-01-18',
    schedule: 'Every day',
  });
  await enterText(
    page,
    'Dose',
    'A golf-ball amount, rubbed in at night and washed out in the morning',
  );
  await pressControl(page, 'Dose reminder', 'switch');
  await pressControl(page, 'Save');
  await openTreatment(page, LONG_NAME);
  await captureScreen(page, 'treatment-planned');

  await page.evaluate(() => localStorage.setItem('reminderPermission', 'denied'));
  await page.reload();
  await getControl(page, 'Open settings').waitFor();
  await captureScreen(page, 'treatment-reminder-denied');

  const treatmentUrl = page.url();
  await page.goto(`${treatmentUrl}/doses`);
  await getVisibleText(page, 'No doses yet').waitFor();
  await captureScreen(page, 'treatment-doses-empty');

  await page.goto(`${treatmentUrl}/side-effects`);
  await getVisibleText(page, 'None noted').waitFor();
  await captureScreen(page, 'treatment-side-effects-empty');
});

test('ten years of doses', async ({ page }) => {
  await signIn(page, 'tenYears');
  await pressControl(page, /^Treatments,/);
  await openTreatment(page, 'Coal tar ointment');
  await captureScreen(page, 'treatment-ten-years');
});

test('slow or failing treatment reads', async ({ page }) => {
  await signIn(page, 'oneWeek');
  await pressControl(page, /^Treatments,/);
  await openTreatment(page, 'Evening cream');

  await reloadWithDatabaseFault(page, { sqlFragment: 'from "doses"', outcome: 'pending' });
  await getControl(page, 'Treatment', 'heading').waitFor();
  await captureScreen(page, 'treatment-loading');

  await reloadWithDatabaseFault(page, { sqlFragment: 'from "doses"', outcome: 'error' });
  await page.goto('/treatments');
  await getVisibleText(page, 'This could not be loaded').waitFor();
  await captureScreen(page, 'treatments-read-error');
});
