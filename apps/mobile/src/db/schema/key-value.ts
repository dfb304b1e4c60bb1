import { sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { recordColumns } from './columns';

const keyValueColumns = {
  ...recordColumns,
  key: text('key').notNull(),
  value: text('value', { mode: 'json' }).notNull(),
};

/** Unsaved form input. */
export const drafts = sqliteTable('drafts', keyValueColumns, (table) => [
  uniqueIndex('drafts_key_unique').on(table.key),
]);

/** Per-account choices, such as a dismissed card. */
export const preferences = sqliteTable('preferences', keyValueColumns, (table) => [
  uniqueIndex('preferences_key_unique').on(table.key),
]);
