import type { Page } from '@playwright/test';
import { createBackupWriter, type DiaryTables } from '@psolace/core/backup';

import { createCredentials, submitCredentials, waitForToday } from './accounts';
import { chooseExportFile } from './backup';
import { pressControl } from './controls';
import { drawJpeg } from './photos';

const PHOTO_VARIANTS = ['full', 'thumbnails'];

/** Signs up and restores `tables` from an export file, with a drawn image for each photo. */
export async function restoreDiary(page: Page, tables: DiaryTables): Promise<void> {
  const chunks: Uint8Array[] = [];
  const writer = createBackupWriter((bytes) => chunks.push(bytes));
  writer.addDocument({ exportedAt: new Date().toISOString(), tables }, '.');
  for (const photo of tables.photos) {
    const jpeg = await drawJpeg(page, photo);
    for (const variant of PHOTO_VARIANTS) writer.addPhotoFile(`${variant}/${photo.fileUri}`, jpeg);
  }
  writer.finishArchive();

  await submitCredentials(page, 'Create account', createCredentials());
  await pressControl(page, /^Restore from an export/);
  await chooseExportFile(page, Buffer.concat(chunks));
  await pressControl(page, 'Restore');
  await pressControl(page, 'Go to Today');
  await waitForToday(page);
}
