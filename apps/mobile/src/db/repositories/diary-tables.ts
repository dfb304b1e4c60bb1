import { type DiaryTables, type RestorePlan, TABLE_NAMES } from '@psolace/core/backup';
import { eq } from 'drizzle-orm';

import type { Database } from '@/db/database';
import * as schema from '@/db/schema';

/** Keeps a statement under SQLite's limit of 32,766 bound parameters. */
const INSERT_BATCH_SIZE = 200;

/** Call it in a transaction, so that the tables agree with each other. */
export async function readDiaryTables(database: Database): Promise<DiaryTables> {
  const tables: Record<string, unknown[]> = {};
  for (const name of TABLE_NAMES) tables[name] = await database.select().from(schema[name]);
  return tables as DiaryTables;
}

/** Call it in the transaction that read the tables for `changes`. */
export async function writeDiaryChanges(
  database: Database,
  changes: RestorePlan['changes'],
): Promise<void> {
  for (const name of TABLE_NAMES) {
    const table = schema[name];
    const { replacementRows, addedRows } = changes[name];
    // Replacements go first: one can end the active run, which an added active run requires.
    for (const row of replacementRows) {
      await database.update(table).set(row).where(eq(table.id, row.id));
    }
    for (let offset = 0; offset < addedRows.length; offset += INSERT_BATCH_SIZE) {
      await database.insert(table).values(addedRows.slice(offset, offset + INSERT_BATCH_SIZE));
    }
  }
}
