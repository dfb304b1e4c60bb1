import type { Sqlite } from '@/adapters/sqlite';

import { createDatabaseHandle, type DatabaseHandle } from './database';
import { migrateDatabase } from './migrate';
import migrations from './migrations/statements.json';

export function getDiaryFileName(userId: string): string {
  return `diary-${userId}.db`;
}

/** Opens and migrates the account's database. A failure closes it and leaves its file as it was. */
export async function openDiaryDatabase(sqlite: Sqlite, userId: string): Promise<DatabaseHandle> {
  const handle = createDatabaseHandle(await sqlite.openConnection(getDiaryFileName(userId)));
  try {
    await handle.database.run('PRAGMA journal_mode = WAL');
    await handle.database.run('PRAGMA secure_delete = ON');
    await migrateDatabase(handle.database, migrations);
    // After migrating: with foreign keys on, rebuilding a table would cascade to its children.
    await handle.database.run('PRAGMA foreign_keys = ON');
    return handle;
  } catch (error) {
    await handle.closeDatabase();
    throw error;
  }
}
