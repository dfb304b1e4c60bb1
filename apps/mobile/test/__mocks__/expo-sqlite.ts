import fs from 'node:fs';

import { executeStatement, getDatabasePath, openConnection } from '../sqlite-engine';

export async function openDatabaseAsync(fileName: string) {
  const connection = openConnection(fileName);
  return {
    execAsync: async (sql: string) => void executeStatement(connection, sql),
    prepareAsync: async (sql: string) => ({
      async executeForRawResultAsync(parameters: unknown[]) {
        const rows = executeStatement(connection, sql, parameters);
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => {},
    }),
    closeAsync: async () => void connection.close(),
  };
}

/** Like the native module, it rejects a missing file and leaves `-wal` and `-shm` behind. */
export async function deleteDatabaseAsync(fileName: string) {
  fs.rmSync(getDatabasePath(fileName));
}
