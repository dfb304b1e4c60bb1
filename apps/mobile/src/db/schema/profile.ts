import type { Diagnosis } from '@psolace/core/profile';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from './columns';

/** Holds one row, because each account has its own database file. */
export const profiles = sqliteTable('profiles', {
  ...recordColumns,
  userId: text('user_id').notNull().unique(),
  displayName: text('display_name').notNull(),
  diagnosis: text('diagnosis').$type<Diagnosis>().notNull(),
  reminderTime: text('reminder_time'),
  createdAt: text('created_at').notNull(),
});
