import { connectDatabase, type DatabaseConnection } from '../db/connection.js';
import { getMysqlErrorCode, isDatabaseUnavailable } from '../db/errors.js';

/** Runs `command` on a connection that is closed afterwards. Returns the process exit code. */
export async function runDatabaseCommand(
  databaseUrl: string,
  command: (connection: DatabaseConnection) => Promise<unknown>,
): Promise<number> {
  const connection = connectDatabase(databaseUrl);
  try {
    await command(connection);
    return 0;
  } catch (error) {
    if (!isDatabaseUnavailable(error)) throw error;
    const { host } = new URL(databaseUrl);
    const code = String(getMysqlErrorCode(error));
    console.error(`Cannot connect to MySQL at ${host} (${code}). Check DATABASE_URL.`);
    return 1;
  } finally {
    await connection.pool.end();
  }
}
