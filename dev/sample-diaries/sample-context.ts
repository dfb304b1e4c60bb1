import type { LocalDate } from '@psolace/core/dates';
import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Adapters } from '@/adapters';
import type { Database } from '@/db/database';

/** Keeps a statement under SQLite's limit of 32,766 parameters. */
const INSERT_BATCH_SIZE = 500;

export interface SampleContext {
  database: Database;
  adapters: Adapters;
  userId: string;
  today: LocalDate;
  /** The length of the diary, today included. */
  dayCount: number;
}

export async function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: SQLiteInsertValue<Table>[],
): Promise<void> {
  for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
    await database.insert(table).values(rows.slice(start, start + INSERT_BATCH_SIZE));
  }
}
