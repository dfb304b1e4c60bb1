import { drizzle, type MySql2Database } from 'drizzle-orm/mysql2';
import { createPool, type Pool } from 'mysql2/promise';

const CONNECT_TIMEOUT_MS = 5000;

export type Database = MySql2Database;

export interface DatabaseConnection {
  database: Database;
  databaseName: string;
  pool: Pool;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** The pool connects on demand, so it outlives a MySQL restart. */
export function connectDatabase(databaseUrl: string): DatabaseConnection {
  const pool = createPool({
    uri: databaseUrl,
    charset: 'utf8mb4_bin',
    connectTimeout: CONNECT_TIMEOUT_MS,
    // Drizzle's error already has the caller's stack, and capturing one per query is slow.
    trace: false,
  });
  // The rate limiter sends ROLLBACK without a callback. On a lost connection that emits a second
  // 'error' event, which the pool no longer handles and which would end the process.
  pool.pool.on('connection', (connection) => {
    connection.on('error', () => {
      connection.destroy();
    });
  });
  return { database: drizzle(pool), databaseName: getDatabaseName(databaseUrl), pool };
}
