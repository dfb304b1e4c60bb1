import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';

export interface SqliteConnection {
  /** Runs one statement and returns each row as an array of column values. */
  executeStatement: (sql: string, parameters?: SQLiteBindValue[]) => Promise<unknown[][]>;
  closeConnection: () => Promise<void>;
}

export interface Sqlite {
  openConnection: (fileName: string) => Promise<SqliteConnection>;
  /** Deletes a closed or missing database, its `-wal` and `-shm` files included. */
  deleteDatabase: (fileName: string) => Promise<void>;
}

export const expoSqlite: Sqlite = {
  async openConnection(fileName) {
    const database = await openDatabaseAsync(fileName, { useNewConnection: true });
    return {
      async executeStatement(sql, parameters = []) {
        const statement = await database.prepareAsync(sql);
        try {
          const result =
            await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
      closeConnection: () => database.closeAsync(),
    };
  },

  async deleteDatabase(fileName) {
    // deleteDatabaseAsync rejects a missing file and leaves -wal and -shm behind. Opening creates
    // the file, and leaving WAL mode makes SQLite remove the other two.
    const database = await openDatabaseAsync(fileName, { useNewConnection: true });
    await database.execAsync('PRAGMA journal_mode = DELETE').finally(() => database.closeAsync());
    await deleteDatabaseAsync(fileName);
  },
};
