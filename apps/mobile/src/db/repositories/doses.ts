import type { DateRange, LocalDate } from '@psolace/core/dates';
import type { CountedDose, Dose, DoseValues } from '@psolace/core/treatments';
import { and, between, desc, eq, gte, lte, ne, or, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { selectJsonRows } from '@/db/json-rows';
import { createRecordFields } from '@/db/record-fields';
import { doses } from '@/db/schema/treatments';

type CountedDoseTuple = [LocalDate, Dose['dueDate'], Dose['slotIndex'], Dose['status']];

/**
 * Returns the doses whose `date` or `dueDate` is in `range`, oldest first. Without `treatmentId`,
 * those of all treatments.
 */
export async function listDoses(
  database: Database,
  { startDate, endDate }: DateRange,
  treatmentId?: string,
): Promise<Dose[]> {
  return database
    .select()
    .from(doses)
    .where(
      and(
        or(between(doses.date, startDate, endDate), between(doses.dueDate, startDate, endDate)),
        // The unary plus keeps SQLite on the date indexes, instead of reading the whole treatment.
        treatmentId === undefined ? undefined : sql`+${doses.treatmentId} = ${treatmentId}`,
      ),
    )
    .orderBy(doses.date, doses.time);
}

/** Returns the recorded doses that are due on `date` or later. */
export async function listDosesDueFrom(database: Database, date: LocalDate): Promise<Dose[]> {
  return database.select().from(doses).where(gte(doses.dueDate, date));
}

/** Returns at most `maxCount` records of one treatment up to `endDate`, newest first. */
export async function listLatestDoses(
  database: Database,
  treatmentId: string,
  endDate: LocalDate,
  maxCount: number,
): Promise<Dose[]> {
  return database
    .select()
    .from(doses)
    .where(and(eq(doses.treatmentId, treatmentId), lte(doses.date, endDate)))
    .orderBy(desc(doses.date))
    .limit(maxCount);
}

export async function listCountedDoses(
  database: Database,
  treatmentId: string,
): Promise<CountedDose[]> {
  const tuples = await selectJsonRows<CountedDoseTuple>(
    database,
    database.select().from(doses).where(eq(doses.treatmentId, treatmentId)).as('records'),
    sql`json_array(date, due_date, slot_index, status)`,
  );
  return tuples.map((tuple) => ({
    treatmentId,
    date: tuple[0],
    dueDate: tuple[1],
    slotIndex: tuple[2],
    status: tuple[3],
  }));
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
