import type { DlqiAnswer, DlqiBand } from '@psolace/core/dlqi';
import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from './columns';

export const dlqiResponses = sqliteTable(
  'dlqi_responses',
  {
    ...recordColumns,
    completedAt: text('completed_at').notNull(),
    date: text('date').notNull(),
    answers: text('answers', { mode: 'json' }).$type<DlqiAnswer[]>().notNull(),
    total: integer('total').notNull(),
    band: text('band').$type<DlqiBand>().notNull(),
  },
  (table) => [
    index('dlqi_responses_date_index').on(table.date, table.completedAt),
    check('dlqi_responses_answer_count', sql`json_array_length(${table.answers}) = 10`),
    check('dlqi_responses_total_range', sql`${table.total} BETWEEN 0 AND 30`),
  ],
);
