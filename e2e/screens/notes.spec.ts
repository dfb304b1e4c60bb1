import { signIn } from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import { enterText, getControl, getVisibleText, pressControl } from '../support/controls';
import { expect, test } from '../support/test';

test('Notes list', async ({ page }) => {
  await signIn(page, 'eightWeeks');
  await pressControl(page, 'Notes');
  await expect(getControl(page, /Short sleeves/)).toBeVisible();
  await captureScreen(page, 'notes');

  await enterText(page, 'Search notes', 'holiday');
  await captureScreen(page, 'notes-no-match');

  await enterText(page, 'Search notes', 'elbow');
  await captureScreen(page, 'notes-search');

  await pressControl(page, /Deadline week/);
  await expect(getControl(page, 'Delete note')).toBeVisible();
  await captureScreen(page, 'note-edit');

  await pressControl(page, 'Delete note');
  await expect(getControl(page, 'Undo')).toBeVisible();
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
});
