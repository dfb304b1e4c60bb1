import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createCredentials, signIn, signUp, submitCredentials } from '../support/accounts';
import { chooseExportFile, downloadExport } from '../support/backup';
import { captureScreen } from '../support/capture-screen';
import { enterText, getControl, getVisibleText, pressControl } from '../support/controls';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/test';

function replaceInDocument(archive: Uint8Array, pattern: RegExp, replacement: string): Uint8Array {
  const files = unzipSync(archive);
  const json = strFromU8(files['diary.json']!).replace(pattern, replacement);
  return zipSync({ ...files, 'diary.json': strToU8(json) });
}

test('Settings and its pages', async ({ page }) => {
  await signIn(page, 'empty');
  await pressControl(page, 'Settings');
  await expect(getVisibleText(page, 'No export yet')).toBeVisible();
  await captureScreen(page, 'settings');

  for (const [row, name] of [
    [/^Robin/, 'settings-profile'],
    ['Privacy', 'settings-privacy'],
    ['About Psolace', 'settings-about'],
  ] as const) {
    await pressControl(page, row);
    await captureScreen(page, name);
    await pressControl(page, 'Back');
  }

  await pressControl(page, 'Sign out');
  await captureScreen(page, 'sign-out');
  await pressControl(page, 'Cancel');

  page.once('dialog', (dialog) => void dialog.accept());
  await pressControl(page, /^App lock/, 'switch');
  await expect(getControl(page, /^App lock/, 'switch')).toBeChecked();
  await page.reload();
  await expect(getControl(page, 'Unlock')).toBeVisible();
  await captureScreen(page, 'app-lock');
});

test('Sign-out with an unconfirmed address, and account deletion', async ({ page }) => {
  await signUp(page);
  await pressControl(page, 'Settings');
  await pressControl(page, 'Sign out');
  await enterText(page, 'Password', 'not my password');
  await pressControl(page.getByRole('dialog'), 'Sign out');
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-out-unconfirmed');
  await pressControl(page, 'Cancel');

  await pressControl(page, 'Delete account');
  await captureScreen(page, 'delete-account');
  await page
    .context()
    .route(`${API_URL}/account`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await pressControl(page, 'Delete my account');
  await pressControl(page, 'Delete account and diary');
  await expect(getControl(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'delete-account-offline');
  await pressControl(page, 'Retry');
  await expect(getControl(page, 'Keep my diary')).toBeVisible();
  await captureScreen(page, 'delete-account-unknown-outcome');

  await pressControl(page, 'Keep my diary');
  await pressControl(page, 'Continue to my diary');
  await pressControl(page, 'Settings');
  await pressControl(page, 'Delete account');
  await captureScreen(page, 'delete-account-session-ended');
});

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
  await submitCredentials(page, 'Create account', createCredentials());
  await pressControl(page, /^Restore from an export/);
  await chooseExportFile(
    page,
    replaceInDocument(archive, /"reminderTime":null/, '"reminderTime":"20:00"'),
  );
  await expect(getVisibleText(page, 'Will be added')).toBeVisible();
  await captureScreen(page, 'restore-preview');
  await pressControl(page, 'Restore');
  await expect(getControl(page, 'Go to Today')).toBeVisible();
  await captureScreen(page, 'restore-done');
});
