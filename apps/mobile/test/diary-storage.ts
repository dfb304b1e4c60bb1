import { type DiaryTables, TABLE_NAMES } from '@psolace/core/backup';
import { sql } from 'drizzle-orm';
import { strToU8 } from 'fflate';

import { expoFileSystem } from '@/adapters/file-system';
import type { Database } from '@/db/database';
import * as schema from '@/db/schema';
import { exportDiary, type ExportOptions } from '@/services/backup/export-diary';
import {
  type DiaryStorage,
  listPhotoPaths,
  type TransferControls,
} from '@/services/backup/photo-transfer';
import { commitRestore, type StagedRestore, stageRestore } from '@/services/backup/restore-diary';
import { getPhotoDirectoryUri } from '@/services/photos/photo-paths';

import { deviceStorage, listContainerFiles, resetDeviceStorage } from './device-storage';
import { resetSqliteEngine } from './sqlite-engine';
import { openTestDatabase, TEST_USER } from './test-diary';

const RESTORE_DATE = '2027-01-09';

export const EXPORT_OPTIONS: ExportOptions = { includePrivatePhotos: true, decimalSeparator: '.' };

export function createTransferControls(overrides?: Partial<TransferControls>): TransferControls {
  return { signal: new AbortController().signal, onProgress: () => {}, ...overrides };
}

export async function openDiaryStorage(userId = TEST_USER.id): Promise<DiaryStorage> {
  return { database: await openTestDatabase(userId), fileSystem: expoFileSystem, userId };
}

/** Inserts the test user's rows, and photo files whose content starts with their path. */
export async function insertDiary(
  database: Database,
  tables: DiaryTables,
  photoBytes: Uint8Array = new Uint8Array(),
): Promise<void> {
  const profiles = tables.profiles.map((profile) => ({ ...profile, userId: TEST_USER.id }));
  for (const name of TABLE_NAMES) {
    const rows = { ...tables, profiles }[name];
    if (rows.length > 0) await database.insert(schema[name]).values(rows);
  }
  for (const path of tables.photos.flatMap(listPhotoPaths)) {
    await expoFileSystem.writeBytes(
      `${getPhotoDirectoryUri(expoFileSystem, TEST_USER.id)}/${path}`,
      Uint8Array.from([...strToU8(path), ...photoBytes]),
    );
  }
}

export async function createDiary(
  tables: DiaryTables,
  photoBytes?: Uint8Array,
): Promise<DiaryStorage> {
  const storage = await openDiaryStorage();
  await insertDiary(storage.database, tables, photoBytes);
  return storage;
}

/** Reads every table that SQLite lists, whether or not the export knows it, and every photo file. */
export async function readDiarySnapshot({ database }: { database: Database }) {
  const tableNames = await database.values<[string]>(
    sql`SELECT name FROM sqlite_schema WHERE type = 'table'`,
  );
  const rows: Record<string, unknown[]> = {};
  for (const [name] of tableNames) {
    rows[name] = await database.values(sql`SELECT * FROM ${sql.identifier(name)} ORDER BY id`);
  }
  const photoFiles: Record<string, string> = {};
  for (const path of listContainerFiles().filter((path) => path.startsWith('Documents/Photos/'))) {
    photoFiles[path] = await expoFileSystem.readBase64(expoFileSystem.getDocumentUri('..', path));
  }
  return { rows, photoFiles };
}

export function listCacheFiles(): string[] {
  return listContainerFiles().filter((path) => path.startsWith('Caches/'));
}

export function uninstallApp(): void {
  resetSqliteEngine();
  resetDeviceStorage();
}

export async function exportArchive(
  storage: DiaryStorage,
  options?: Partial<ExportOptions>,
): Promise<Uint8Array> {
  const { uri } = await exportDiary(
    storage,
    { ...EXPORT_OPTIONS, ...options },
    createTransferControls(),
  );
  return expoFileSystem.readBytes(uri);
}

/** Returns the export of another phone that holds `tables`. Call it before creating a diary. */
export async function createArchive(tables: DiaryTables): Promise<Uint8Array> {
  const archive = await exportArchive(await createDiary(tables));
  uninstallApp();
  return archive;
}

export async function stageArchive(
  storage: DiaryStorage,
  archive: Uint8Array,
  controls = createTransferControls(),
): Promise<StagedRestore> {
  deviceStorage.pickedFileBytes = archive;
  return stageRestore(
    storage,
    { file: (await expoFileSystem.pickFile())!, today: RESTORE_DATE },
    controls,
  );
}

export async function restoreArchive(storage: DiaryStorage, archive: Uint8Array): Promise<void> {
  await commitRestore(storage, await stageArchive(storage, archive), RESTORE_DATE);
}
