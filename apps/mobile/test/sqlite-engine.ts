import fs from 'node:fs';
import path from 'node:path';

import Libsql from 'libsql';

import { getContainerPath } from './device-storage';

/** The state behind the expo-sqlite mock, which runs real SQLite on files in the container. */
export const sqliteEngine = {
  /** Statements that match this pattern fail, as on a full disk. */
  failurePattern: null as RegExp | null,
  /** Every statement since the test began, with the number of rows that it returned. */
  statements: [] as { sql: string; rowCount: number }[],
};

const connections: Libsql.Database[] = [];

export function getDatabasePath(fileName: string): string {
  const directory = path.join(getContainerPath(), 'Documents', 'SQLite');
  fs.mkdirSync(directory, { recursive: true });
  return path.join(directory, fileName);
}

export function openConnection(fileName: string): Libsql.Database {
  const connection = new Libsql(getDatabasePath(fileName));
  connections.push(connection);
  // expo-sqlite's default. libsql's is ON.
  connection.exec('PRAGMA foreign_keys = OFF');
  return connection;
}

export function executeStatement(
  connection: Libsql.Database,
  sql: string,
  parameters: unknown[] = [],
): unknown[] {
  if (!connection.open) throw new Error('Access to closed resource');
  if (sqliteEngine.failurePattern?.test(sql)) throw new Error('database or disk is full');

  const statement = connection.prepare(sql);
  const values = parameters.map((value) =>
    typeof value === 'boolean' ? Number(value) : (value ?? null),
  );
  const returnsRows = statement.columns().length > 0;
  if (!returnsRows) statement.run(values);
  // Copied, because the native module's arrays belong to another realm than the test's.
  const rows = returnsRows
    ? Array.from(statement.raw().all(values), (row) => [...(row as unknown[])])
    : [];
  sqliteEngine.statements.push({ sql, rowCount: rows.length });
  return rows;
}

export function resetSqliteEngine(): void {
  for (const connection of connections.splice(0)) if (connection.open) connection.close();
  sqliteEngine.failurePattern = null;
  sqliteEngine.statements = [];
}
