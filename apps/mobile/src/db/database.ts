import { Mutex } from 'async-mutex';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import {
  type AsyncRemoteCallback,
  drizzle,
  type SqliteRemoteResult,
} from 'drizzle-orm/sqlite-proxy';
import type { SQLiteBindValue } from 'expo-sqlite';

import type { SqliteConnection } from '@/adapters/sqlite';

/**
 * The diary database, or a transaction on it. Its errors contain the bound parameters, which are
 * health data: never log or display them.
 */
export type Database = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

export interface DatabaseHandle {
  database: Database;
  /** Closes the connection after the queued statements. Later calls have no effect. */
  closeDatabase: () => Promise<void>;
}

/**
 * Runs statements and transactions on `connection` one at a time. Without the mutex, a statement
 * would join an unrelated open transaction and be lost in its rollback.
 */
export function createDatabaseHandle(connection: SqliteConnection): DatabaseHandle {
  const mutex = new Mutex();
  const executeQuery: AsyncRemoteCallback = async (sql, parameters: SQLiteBindValue[], method) => {
    const rows = await connection.executeStatement(sql, parameters);
    // For `get`, Drizzle expects the first row, or undefined, in place of the row list.
    return { rows: method === 'get' ? rows[0] : rows } as { rows: unknown[] };
  };

  const unlockedDatabase = drizzle(executeQuery);
  const database = drizzle((...query) => mutex.runExclusive(() => executeQuery(...query)));
  database.transaction = (runStatements) =>
    mutex.runExclusive(() =>
      unlockedDatabase.transaction(runStatements, { behavior: 'immediate' }),
    );

  let closePromise: Promise<void> | undefined;
  return {
    database,
    closeDatabase: () => (closePromise ??= mutex.runExclusive(connection.closeConnection)),
  };
}
