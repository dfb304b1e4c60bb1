import { signIn } from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import { enterText, getControl, getVisibleText, pressControl } from '../support/controls';
import { reloadWithDatabaseFault } from '../support/database-faults';
import { expect, test } from '../support/test';

test('Notes list', async ({ page }) => {
  await signIn(page, 'eightWeeks');
  await pressControl(page, 'Notes');
  await expect(getControl(page, /Short sleeves/)).toBeVisible();
  await captureScreen(page, 'notes');

  await enterText(page, 'Search notes', 'holiday');
  await expect(getVisibleText(page, 'No notes found')).toBeVisible();
  await captureScreen(page, 'notes-no-match');

  await enterText(page, 'Search notes', 'elbow');
  await expect(getControl(page, /Deadline week/)).toBeVisible();
  await captureScreen(page, 'notes-search');

  await pressControl(page, /Deadline week/);
  await expect(getControl(page, 'Delete note')).toBeVisible();
  await captureScreen(page, 'note-edit');

  await pressControl(page, 'Delete note');
  await expect(getControl(page, 'Undo')).toBeVisible();
  await expect(getControl(page, /Deadline week/)).toBeHidden();
  await captureScreen(page, 'notes-deleted');
});

test('First note', async ({ page }) => {
  await signIn(page, 'empty');
  await pressControl(page, 'Notes');
  await expect(getVisibleText(page, 'No notes yet')).toBeVisible();
  await captureScreen(page, 'notes-empty');

  await pressControl(page, 'Add note');
  await expect(getControl(page, 'Save')).toBeVisible();
  await captureScreen(page, 'note-new');

  await enterText(page, 'Note', 'The itch kept me awake. '.repeat(90));
  await pressControl(page, 'Close');
  await pressControl(page, 'Add note');
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, 'Use at most 2,000 characters.')).toBeVisible();
  await captureScreen(page, 'note-draft-too-long');

  await enterText(page, 'Note', 'The itch kept me awake. '.repeat(80));
  await pressControl(page, 'Save');
  await expect(getControl(page, /kept me awake/)).toBeVisible();
  await captureScreen(page, 'notes-long');
});

test('Notes with a slow or failing database', async ({ page }) => {
  await signIn(page, 'empty');
  await pressControl(page, 'Notes');
  await pressControl(page, 'Add note');

  await reloadWithDatabaseFault(page, { sqlFragment: 'into "notes"', outcome: 'error' });
  await enterText(page, 'Note', 'Ask about nails');
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, /^This could not be saved/)).toBeVisible();
  await captureScreen(page, 'note-save-error');

  await page.goto('/notes');
  await reloadWithDatabaseFault(page, { sqlFragment: 'from "notes"', outcome: 'pending' });
  await expect(getControl(page, 'Loading', 'progressbar')).toBeVisible();
  await captureScreen(page, 'notes-loading');

  await reloadWithDatabaseFault(page, { sqlFragment: 'from "notes"', outcome: 'error' });
  await expect(getControl(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'notes-read-error');
});
