import { text } from 'drizzle-orm/sqlite-core';

/** Every table has these columns. Restore merges rows by them. */
export const recordColumns = {
  id: text('id').primaryKey(),
  updatedAt: text('updated_at').notNull(),
};
