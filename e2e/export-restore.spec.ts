import type { Page } from '@playwright/test';
import type { BackupDocument } from '@psolace/core/backup';
import { strFromU8, unzipSync } from 'fflate';

import { createCredentials, signIn, submitCredentials, waitForToday } from './support/accounts';
import { chooseExportFile, downloadExport } from './support/backup';
import { getControl, getVisibleText, pressControl } from './support/controls';
import { expect, test } from './support/test';

/** Returns everything in an export except its time and the account that made it. */
function readExport(archive: Uint8Array) {
  const { 'diary.json': documentBytes, ...files } = unzipSync(archive);
  const { tables } = JSON.parse(strFromU8(documentBytes!)) as BackupDocument;
  return {
    tables: { ...tables, profiles: tables.profiles.map(({ userId, ...profile }) => profile) },
    files: Object.entries(files).map(([path, bytes]) => [
      path,
      Buffer.from(bytes).toString('base64'),
    ]),
  };
}

async function openExportScreen(page: Page): Promise<void> {
  await pressControl(page, 'Settings');
  await pressControl(page, /^Export all data/);
}

test.beforeEach(async ({ page }) => {
  await signIn(page, 'eightWeeks');
  await openExportScreen(page);
});

test('a diary with photos arrives whole on a second, empty install', async ({ page, browser }) => {
  const archive = await downloadExport(page);
  const secondPage = await browser.newPage();
  await submitCredentials(secondPage, 'Create account', createCredentials());

  await pressControl(secondPage, /^Restore from an export/);
  await chooseExportFile(secondPage, archive);
  await expect(getControl(secondPage, 'Photos: 10', 'group')).toBeVisible();
  await pressControl(secondPage, 'Restore');
  await pressControl(secondPage, 'Go to Today');
  await waitForToday(secondPage);
  await secondPage.reload();

  await expect(getVisibleText(secondPage, /^Good \w+, Sam$/)).toBeVisible();
  await pressControl(secondPage, 'Photos', 'tab');
  await expect(secondPage.locator('img[src*="/thumbnails/"]').first()).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  await pressControl(secondPage, 'Today', 'tab');
  await openExportScreen(secondPage);
  expect(readExport(await downloadExport(secondPage))).toEqual(readExport(archive));
  await secondPage.close();
});

test('an export can leave out private photos', async ({ page }) => {
  await pressControl(page, /^Leave out private photos/, 'switch');

  const { tables } = readExport(await downloadExport(page));

  expect(tables.photos).toHaveLength(8);
});

test("a phone's own export has nothing to restore", async ({ page }) => {
  const archive = await downloadExport(page);
  await pressControl(page, 'Done');

  await pressControl(page, /^Restore from an export/);
  await chooseExportFile(page, archive);

  await expect(getVisibleText(page, 'Nothing to restore')).toBeVisible();
});
