import { createBackupWriter, type DecimalSeparator, omitPrivatePhotos } from '@psolace/core/backup';
import { toLocalDate } from '@psolace/core/dates';
import type { Photo } from '@psolace/core/photos';

import { readDiaryTables } from '@/db/repositories/diary-tables';
import {
  getPhotoDirectoryUri,
  getVariantDirectoryUri,
  PHOTO_VARIANTS,
} from '@/services/photos/photo-paths';
import { getTemporaryFileUri } from '@/services/storage-locations';

import {
  type DiaryStorage,
  listPhotoPaths,
  type TransferControls,
  transferPhotos,
} from './photo-transfer';

export interface ExportOptions {
  includePrivatePhotos: boolean;
  decimalSeparator: DecimalSeparator;
}

export interface ExportFile {
  uri: string;
  fileName: string;
  byteCount: number;
  /** Photos whose files are gone from the phone. They must not block the export of the rest. */
  missingPhotoCount: number;
}

async function filterStoredPhotos(
  { fileSystem, userId }: DiaryStorage,
  photos: Photo[],
): Promise<Photo[]> {
  const fileNameSets = await Promise.all(
    PHOTO_VARIANTS.map(
      async (variant) =>
        new Set(
          await fileSystem.listFileNames(getVariantDirectoryUri(fileSystem, userId, variant)),
        ),
    ),
  );
  return photos.filter((photo) => fileNameSets.every((fileNames) => fileNames.has(photo.fileUri)));
}

/** Writes the diary to a temporary ZIP file. A failed or cancelled export leaves no file. */
export async function exportDiary(
  storage: DiaryStorage,
  { includePrivatePhotos, decimalSeparator }: ExportOptions,
  controls: TransferControls,
): Promise<ExportFile> {
  const { database, fileSystem, userId } = storage;
  const exportTime = new Date();
  const allTables = await database.transaction(readDiaryTables);
  const tables = includePrivatePhotos ? allTables : omitPrivatePhotos(allTables);
  const photos = await filterStoredPhotos(storage, tables.photos);
  const photoDirectoryUri = getPhotoDirectoryUri(fileSystem, userId);

  const fileName = `psolace-diary-${toLocalDate(exportTime)}.zip`;
  const uri = getTemporaryFileUri(fileSystem, fileName);
  const file = await fileSystem.openWriter(uri);

  async function writeArchive(): Promise<number> {
    const writer = createBackupWriter(file.appendBytes);
    writer.addDocument(
      { exportedAt: exportTime.toISOString(), tables: { ...tables, photos } },
      decimalSeparator,
    );
    await transferPhotos(photos, controls, async (photo) => {
      for (const path of listPhotoPaths(photo)) {
        writer.addPhotoFile(path, await fileSystem.readBytes(`${photoDirectoryUri}/${path}`));
      }
    });
    return writer.finishArchive();
  }

  try {
    const byteCount = await writeArchive().finally(file.close);
    return { uri, fileName, byteCount, missingPhotoCount: tables.photos.length - photos.length };
  } catch (error) {
    await fileSystem.deleteFile(uri);
    throw error;
  }
}
