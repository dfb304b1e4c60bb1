import type { ProgramRun, ProgramType, WeekNumber } from '@psolace/core/programs';
import { sql } from 'drizzle-orm';
import { check, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { recordColumns } from './columns';
import { treatments } from './treatments';

export const programRuns = sqliteTable(
  'program_runs',
  {
    ...recordColumns,
    type: text('type').$type<ProgramType>().notNull(),
    startDate: text('start_date').notNull(),
    endDate: text('end_date').notNull(),
    status: text('status').$type<ProgramRun['status']>().notNull(),
    endedAt: text('ended_at'),
    treatmentId: text('treatment_id').references(() => treatments.id, { onDelete: 'set null' }),
    treatmentName: text('treatment_name'),
    readGuideWeeks: text('read_guide_weeks', { mode: 'json' }).$type<WeekNumber[]>().notNull(),
  },
  (table) => [
    uniqueIndex('program_runs_one_active')
      .on(table.status)
      .where(sql`status = 'active'`),
    check('program_runs_status', sql`status in ('active', 'completed', 'ended')`),
    check('program_runs_end_date', sql`end_date = date(start_date, '+55 days')`),
    check('program_runs_ended_at', sql`(status = 'ended') = (ended_at is not null)`),
    check(
      'program_runs_treatment',
      sql`type <> 'my_treatment' or status <> 'active' or treatment_id is not null`,
    ),
  ],
);
