import {
  assertWithinLimit,
  type BackupDocument,
  hasDiaryRecords,
  openBackupReader,
  planRestore,
  type RestorePlan,
} from '@psolace/core/backup';
import type { LocalDate } from '@psolace/core/dates';
import type { ByteSource } from '@psolace/core/zip';

import type { FileSystem, PickedFile } from '@/adapters/file-system';
import { readDiaryTables, writeDiaryChanges } from '@/db/repositories/diary-tables';
import { photoFileMutex } from '@/services/photos/photo-file-mutex';
import { getPhotoDirectoryUri } from '@/services/photos/photo-paths';
import { getTemporaryFileUri } from '@/services/storage-locations';

import {
  type DiaryStorage,
  listPhotoPaths,
  type TransferControls,
  transferPhotos,
} from './photo-transfer';

export interface StagedRestore {
  document: BackupDocument;
  plan: RestorePlan;
  isDiaryEmpty: boolean;
}

function getStagingUri(fileSystem: FileSystem): string {
  return getTemporaryFileUri(fileSystem, 'Restore');
}

/** Waits for a commit in progress. Never rejects: the next launch deletes what remains. */
export async function discardStagedRestore(fileSystem: FileSystem): Promise<void> {
  await photoFileMutex
    .runExclusive(() => fileSystem.deleteDirectory(getStagingUri(fileSystem)))
    .catch(() => undefined);
}

async function extractBackup(
  { database, fileSystem, userId }: DiaryStorage,
  { archive, today }: { archive: ByteSource; today: LocalDate },
  controls: TransferControls,
): Promise<StagedRestore> {
  const { document, readPhotoFile } = await openBackupReader(archive);
  const localTables = await database.transaction(readDiaryTables);
  const plan = planRestore(localTables, document.tables, { userId, today });
  const addedPhotos = new Set(plan.changes.photos.addedRows);
  await transferPhotos(document.tables.photos, controls, async (photo) => {
    for (const path of listPhotoPaths(photo)) {
      const bytes = await readPhotoFile(path);
      if (addedPhotos.has(photo)) {
        await fileSystem.writeBytes(`${getStagingUri(fileSystem)}/${path}`, bytes);
      }
    }
  });
  return { document, plan, isDiaryEmpty: !hasDiaryRecords(localTables) };
}

/**
 * Validates the whole backup, every photo included, and extracts the new photos to a temporary
 * directory. A full disk therefore shows here too. The diary does not change.
 */
export async function stageRestore(
  storage: DiaryStorage,
  { file, today }: { file: PickedFile; today: LocalDate },
  controls: TransferControls,
): Promise<StagedRestore> {
  const { fileSystem } = storage;
  const archiveUri = `${getStagingUri(fileSystem)}/backup.zip`;
  assertWithinLimit('archiveByteCount', file.byteCount);
  try {
    await file.saveCopy(archiveUri);
    const archive = await fileSystem.openReader(archiveUri);
    return await extractBackup(storage, { archive, today }, controls).finally(archive.close);
  } catch (error) {
    await discardStagedRestore(fileSystem);
    throw error;
  }
}

/**
 * Moves the new photos to the photo directory, then writes every row in one transaction. A crash in
 * between leaves only files without rows, which the next launch deletes.
 */
export async function commitRestore(
  storage: DiaryStorage,
  { document }: StagedRestore,
  today: LocalDate,
): Promise<void> {
  const { database, fileSystem, userId } = storage;
  const movedUris: string[] = [];
  try {
    await photoFileMutex.runExclusive(() =>
      database.transaction(async (transaction) => {
        // Planned again: a run can have completed while the preview was open.
        const localTables = await readDiaryTables(transaction);
        const { changes } = planRestore(localTables, document.tables, { userId, today });
        for (const path of changes.photos.addedRows.flatMap(listPhotoPaths)) {
          const uri = `${getPhotoDirectoryUri(fileSystem, userId)}/${path}`;
          await fileSystem.moveFile(`${getStagingUri(fileSystem)}/${path}`, uri);
          movedUris.push(uri);
        }
        await writeDiaryChanges(transaction, changes);
      }),
    );
  } catch (error) {
    await Promise.allSettled(movedUris.map((uri) => fileSystem.deleteFile(uri)));
    throw error;
  } finally {
    await discardStagedRestore(fileSystem);
  }
}
