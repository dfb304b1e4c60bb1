import { randomBytes } from 'node:crypto';

import { createConnection } from 'mysql2/promise';
import { z } from 'zod';

import { databaseUrlSchema, loadEnvironment } from '../src/config.js';
import { connectDatabase, type DatabaseConnection, getDatabaseName } from '../src/db/connection.js';
import { applyMigrations } from '../src/db/migrations.js';

export const DEV_DATABASE_URL = loadEnvironment(
  z.object({ DATABASE_URL: databaseUrlSchema.default('mysql://root@127.0.0.1:3306/psolace_dev') }),
).DATABASE_URL;

/** Runs `statement`, whose `??` is the database name, without selecting that database. */
async function runDatabaseStatement(databaseUrl: string, statement: string): Promise<void> {
  const serverUrl = new URL(databaseUrl);
  serverUrl.pathname = '';
  const connection = await createConnection(serverUrl.href);
  try {
    await connection.query(statement, [getDatabaseName(databaseUrl)]);
  } finally {
    await connection.end();
  }
}

/** Creates the database of `databaseUrl` if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<DatabaseConnection> {
  await runDatabaseStatement(databaseUrl, 'CREATE DATABASE IF NOT EXISTS ??');
  const connection = connectDatabase(databaseUrl);
  await applyMigrations(connection.database);
  return connection;
}

export interface TemporaryDatabase extends DatabaseConnection {
  url: string;
  drop: () => Promise<void>;
}

/** A migrated database with a random name on the MySQL server of `DEV_DATABASE_URL`. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = `psolace_test_${randomBytes(6).toString('hex')}`;
  const connection = await prepareDatabase(url.href);

  return {
    ...connection,
    url: url.href,
    async drop() {
      await connection.pool.end();
      await runDatabaseStatement(url.href, 'DROP DATABASE ??');
    },
  };
}
