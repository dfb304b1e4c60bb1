import type { DateRange, LocalDate } from '@psolace/core/dates';
import type { Dose, DoseValues } from '@psolace/core/treatments';
import { and, between, desc, eq, gte, lte, ne, or } from 'drizzle-orm';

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

/** Returns every dose of one treatment, oldest first. */
export async function listTreatmentDoses(database: Database, treatmentId: string): Promise<Dose[]> {
  return database
    .select()
    .from(doses)
    .where(eq(doses.treatmentId, treatmentId))
    .orderBy(doses.date, doses.time);
}

/** Returns the last dose taken on or before `date`, other than `excludedId`. */
export async function findLastTakenDose(
  database: Database,
  treatmentId: string,
  date: LocalDate,
  excludedId?: string,
): Promise<Dose | null> {
  const [dose] = await database
    .select()
    .from(doses)
    .where(
      and(
        eq(doses.treatmentId, treatmentId),
        lte(doses.date, date),
        eq(doses.status, 'taken'),
        excludedId === undefined ? undefined : ne(doses.id, excludedId),
      ),
    )
    .orderBy(desc(doses.date), desc(doses.time))
    .limit(1);
  return dose ?? null;
}

/** Writes `dose` over the record `existingId` or that of its scheduled dose. Returns its id. */
export async function upsertDose(
  database: Database,
  dose: DoseValues,
  existingId?: string,
): Promise<string> {
  const { id, updatedAt } = createRecordFields();
  const set = { ...dose, updatedAt };
  const row = await database
    .insert(doses)
    .values({ ...set, id: existingId ?? id })
    .onConflictDoUpdate({ target: doses.id, set })
    .onConflictDoUpdate({ target: [doses.dueDate, doses.treatmentId, doses.slotIndex], set })
    .returning({ id: doses.id })
    .get();
  return row.id;
}

export async function deleteDose(database: Database, id: string): Promise<void> {
  await database.delete(doses).where(eq(doses.id, id));
}
