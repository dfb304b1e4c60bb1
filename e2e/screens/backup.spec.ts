import type { Page } from '@playwright/test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createCredentials, signIn, submitCredentials } from '../support/accounts';
import { chooseExportFile, downloadExport } from '../support/backup';
import { captureScreen } from '../support/capture-screen';
import { getControl, getVisibleText, pressControl } from '../support/controls';
import { reloadWithDatabaseFault } from '../support/database-faults';
import { expect, test } from '../support/test';

/** Only an export reads every draft. */
const EXPORT_SQL_FRAGMENT = '"key", "value" from "drafts"';

function replaceInDocument(archive: Uint8Array, pattern: RegExp, replacement: string): Uint8Array {
  const files = unzipSync(archive);
  const json = strFromU8(files['diary.json']!).replace(pattern, replacement);
  return zipSync({ ...files, 'diary.json': strToU8(json) });
}

async function openExportScreen(page: Page): Promise<void> {
  await signIn(page, 'empty');
  await pressControl(page, 'Settings');
  await pressControl(page, /^Export all data/);
  await expect(getVisibleText(page, 'In the file')).toBeVisible();
}

test('Export and restore', async ({ page }) => {
  await signIn(page, 'eightWeeks');
  await pressControl(page, 'Export');
  await expect(getVisibleText(page, 'In the file')).toBeVisible();
  await captureScreen(page, 'export');
  const archive = await downloadExport(page);
  await expect(getControl(page, 'Done')).toBeVisible();
  await captureScreen(page, 'export-ready');
  await pressControl(page, 'Done');

  await pressControl(page, 'Settings');
  await pressControl(page, /^Restore from an export/);
  await captureScreen(page, 'restore');
  const chooserPromise = page.waitForEvent('filechooser');
  await pressControl(page, 'Choose export file');
  await captureScreen(page, 'restore-progress');
  await (await chooserPromise).setFiles('package.json');
  await expect(getVisibleText(page, 'This is not a ZIP file')).toBeVisible();
  await captureScreen(page, 'restore-error');
  await chooseExportFile(page, archive);
  await expect(getVisibleText(page, 'Nothing to restore')).toBeVisible();
  await captureScreen(page, 'restore-up-to-date');
  // As if every record had been edited later on another phone.
  await chooseExportFile(page, replaceInDocument(archive, /"updatedAt":"20/g, '"updatedAt":"21'));
  await expect(getVisibleText(page, 'Will be replaced')).toBeVisible();
  await captureScreen(page, 'restore-preview-replacements');
  await pressControl(page, 'Back');

  await pressControl(page, 'Sign out');
  await pressControl(page.getByRole('dialog'), 'Sign out');
  await expect(getControl(page, 'Create account')).toBeVisible();
  await page.evaluate(() => localStorage.setItem('reminderPermission', 'undetermined'));
  await submitCredentials(page, 'Create account', createCredentials());
  await pressControl(page, /^Restore from an export/);
  await chooseExportFile(
    page,
    replaceInDocument(archive, /"reminderTime":null/, '"reminderTime":"20:00"'),
  );
  await expect(getVisibleText(page, 'Will be added')).toBeVisible();
  await captureScreen(page, 'restore-preview');
  await pressControl(page, 'Restore');
  await expect(getControl(page, 'Turn on reminders')).toBeVisible();
  await captureScreen(page, 'restore-done-reminders-off');
  await pressControl(page, 'Turn on reminders');
  await expect(getControl(page, 'Turn on reminders')).toBeHidden();
  await captureScreen(page, 'restore-done');
});

test('Export while it loads', async ({ page }) => {
  await openExportScreen(page);
  await reloadWithDatabaseFault(page, { sqlFragment: 'count(*)', outcome: 'pending' });
  await expect(getControl(page, 'Create export')).toBeVisible();
  await captureScreen(page, 'export-loading');
});

test('Export in progress', async ({ page }) => {
  await openExportScreen(page);
  await reloadWithDatabaseFault(page, { sqlFragment: EXPORT_SQL_FRAGMENT, outcome: 'pending' });
  await pressControl(page, 'Create export');
  await expect(getControl(page, 'Cancel')).toBeVisible();
  await captureScreen(page, 'export-progress');
});

test('A failed export', async ({ page }) => {
  await openExportScreen(page);
  await reloadWithDatabaseFault(page, { sqlFragment: EXPORT_SQL_FRAGMENT, outcome: 'error' });
  await expect(getVisibleText(page, 'In the file')).toBeVisible();
  await pressControl(page, 'Create export');
  await expect(getVisibleText(page, 'The export could not be created')).toBeVisible();
  await captureScreen(page, 'export-error');
});
