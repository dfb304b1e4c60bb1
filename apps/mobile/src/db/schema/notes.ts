import { sql } from 'drizzle-orm';
import { check, index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from './columns';

export const notes = sqliteTable(
  'notes',
  {
    ...recordColumns,
    createdAt: text('created_at').notNull(),
    date: text('date').notNull(),
    text: text('text').notNull(),
  },
  (table) => [
    index('notes_date_index').on(table.date, table.createdAt),
    check('notes_text_length', sql`length(${table.text}) BETWEEN 1 AND 2000`),
  ],
);
