import type {
  DoseStatus,
  InjectionSite,
  SlotIndex,
  StopReason,
  Treatment,
  TreatmentKind,
} from '@psolace/core/treatments';
import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { recordColumns } from './columns';

export const treatments = sqliteTable(
  'treatments',
  {
    ...recordColumns,
    name: text('name').notNull(),
    kind: text('kind').$type<TreatmentKind>().notNull(),
    dosage: text('dosage'),
    startDate: text('start_date').notNull(),
    doseTimes: text('dose_times', { mode: 'json' }).$type<Treatment['doseTimes']>().notNull(),
    reminderEnabled: integer('reminder_enabled', { mode: 'boolean' }).notNull(),
    // One column, so that a restore never interleaves the revisions of two phones.
    scheduleRevisions: text('schedule_revisions', { mode: 'json' })
      .$type<Treatment['scheduleRevisions']>()
      .notNull(),
    stopDate: text('stop_date'),
    stopReason: text('stop_reason').$type<StopReason>(),
    stopNote: text('stop_note'),
  },
  () => [
    check('treatments_stop_date_check', sql`stop_date >= start_date`),
    check('treatments_stop_reason_check', sql`(stop_date IS NULL) = (stop_reason IS NULL)`),
  ],
);

export const doses = sqliteTable(
  'doses',
  {
    ...recordColumns,
    treatmentId: text('treatment_id')
      .notNull()
      .references(() => treatments.id, { onDelete: 'cascade' }),
    dueDate: text('due_date'),
    slotIndex: integer('slot_index').$type<SlotIndex>().notNull(),
    status: text('status').$type<DoseStatus>().notNull(),
    date: text('date').notNull(),
    time: text('time'),
    injectionSite: text('injection_site').$type<InjectionSite>(),
  },
  (table) => [
    // SQLite treats NULLs as distinct, so this does not limit unscheduled doses.
    uniqueIndex('doses_slot_unique').on(table.dueDate, table.treatmentId, table.slotIndex),
    index('doses_date_index').on(table.date),
    index('doses_treatment_index').on(table.treatmentId, table.date),
    check('doses_status_check', sql`status IN ('taken', 'skipped')`),
  ],
);
