import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { getControl, pressControl } from './controls';

const TRANSFER_TIMEOUT_MS = 60_000;

/** Creates an export on the export screen and returns the shared file. */
export async function downloadExport(page: Page): Promise<Buffer> {
  await pressControl(page, 'Create export');
  await expect(getControl(page, 'Save or share')).toBeVisible({ timeout: TRANSFER_TIMEOUT_MS });
  const downloadPromise = page.waitForEvent('download');
  await pressControl(page, 'Save or share');
  return readFile(await (await downloadPromise).path());
}

export async function chooseExportFile(page: Page, bytes: Uint8Array): Promise<void> {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressControl(page, /^Choose (export|another) file$/);
  const chooser = await chooserPromise;
  await chooser.setFiles({
    name: 'export.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from(bytes),
  });
}
