import { sql } from 'drizzle-orm';

import type { Database } from './database';

/**
 * Applies the `migrations` that the database lacks, each in one transaction. SQLite's
 * `user_version` holds the number that have been applied.
 */
export async function migrateDatabase(
  database: Database,
  migrations: readonly string[][],
): Promise<void> {
  const [appliedCount] = await database.get<[number]>(sql`PRAGMA user_version`);
  if (appliedCount > migrations.length) {
    throw new Error(
      `user_version ${appliedCount} is newer than the supported version ${migrations.length}`,
    );
  }

  for (const [index, statements] of migrations.entries()) {
    if (index < appliedCount) continue;
    await database.transaction(async (transaction) => {
      for (const statement of statements) await transaction.run(statement);
      await transaction.run(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
