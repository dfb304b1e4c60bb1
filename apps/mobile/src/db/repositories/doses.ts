import type { DateRange, LocalDate } from '@psolace/core/dates';
import type { Dose, DoseValues } from '@psolace/core/treatments';
import { between, eq, gte, or } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { createRecordFields } from '@/db/record-fields';
import { doses } from '@/db/schema/treatments';

/** Returns the doses of all treatments whose `date` or `dueDate` is in `range`, oldest first. */
export async function listDoses(
  database: Database,
  { startDate, endDate }: DateRange,
): Promise<Dose[]> {
  return database
    .select()
    .from(doses)
    .where(or(between(doses.date, startDate, endDate), between(doses.dueDate, startDate, endDate)))
    .orderBy(doses.date, doses.time);
}

/** Returns the recorded doses that are due on `date` or later. */
export async function listDosesDueFrom(database: Database, date: LocalDate): Promise<Dose[]> {
  return database.select().from(doses).where(gte(doses.dueDate, date));
}

/** Inserts `dose`, or updates the record of its scheduled dose and keeps that record's id. */
export async function upsertDose(database: Database, dose: DoseValues): Promise<void> {
  const { id, updatedAt } = createRecordFields();
  await database
    .insert(doses)
    .values({ ...dose, id, updatedAt })
    .onConflictDoUpdate({
      target: [doses.dueDate, doses.treatmentId, doses.slotIndex],
      set: { ...dose, updatedAt },
    });
}

export async function deleteDose(database: Database, id: string): Promise<void> {
  await database.delete(doses).where(eq(doses.id, id));
}
