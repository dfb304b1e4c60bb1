import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';

export interface SqliteConnection {
  /** Runs one statement and returns each row as an array of column values. */
  executeStatement: (sql: string, parameters?: SQLiteBindValue[]) => Promise<unknown[][]>;
  closeConnection: () => Promise<void>;
}

export interface Sqlite {
  openConnection: (fileName: string) => Promise<SqliteConnection>;
  /** Deletes a closed or missing database. Its `-wal` and `-shm` files, if any, stay. */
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
    // deleteDatabaseAsync rejects a missing file, and opening creates it.
    const database = await openDatabaseAsync(fileName, { useNewConnection: true });
    await database.closeAsync();
    await deleteDatabaseAsync(fileName);
  },
};
