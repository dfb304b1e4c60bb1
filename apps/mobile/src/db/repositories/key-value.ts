import { eq } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { createRecordFields } from '@/db/record-fields';
import { drafts, preferences } from '@/db/schema/key-value';

interface KeyValueRepository {
  findValue: <Value>(database: Database, key: string) => Promise<Value | null>;
  /** `value` is any JSON value except null. */
  saveValue: (database: Database, key: string, value: unknown) => Promise<void>;
  deleteValue: (database: Database, key: string) => Promise<void>;
}

function createKeyValueRepository(table: typeof drafts | typeof preferences): KeyValueRepository {
  return {
    async findValue<Value>(database: Database, key: string) {
      const [row] = await database
        .select({ value: table.value })
        .from(table)
        .where(eq(table.key, key));
      return row ? (row.value as Value) : null;
    },
    async saveValue(database, key, value) {
      const { id, updatedAt } = createRecordFields();
      await database
        .insert(table)
        .values({ id, updatedAt, key, value })
        .onConflictDoUpdate({ target: table.key, set: { value, updatedAt } });
    },
    async deleteValue(database, key) {
      await database.delete(table).where(eq(table.key, key));
    },
  };
}

export const {
  findValue: findDraft,
  saveValue: saveDraft,
  deleteValue: deleteDraft,
} = createKeyValueRepository(drafts);

export const { findValue: findPreference, saveValue: savePreference } =
  createKeyValueRepository(preferences);
