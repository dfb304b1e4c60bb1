import type { DateRange, LocalDate } from '@psolace/core/dates';
import type { CountedDose, Dose, DoseValues } from '@psolace/core/treatments';
import { and, desc, eq, gte, lte, ne, or, type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { createRecordFields } from '@/db/record-fields';
import { doses } from '@/db/schema/treatments';
import { aggregateColumn, buildRangeCondition } from '@/db/sql-expressions';

function buildDoseRangeCondition(range?: DateRange): SQL | undefined {
  return or(buildRangeCondition(doses.date, range), buildRangeCondition(doses.dueDate, range));
}

/**
 * Returns the doses whose `date` or `dueDate` is in `range`, oldest first. Without `treatmentId`,
 * those of all treatments.
 */
export async function listDoses(
  database: Database,
  range: DateRange,
  treatmentId?: string,
): Promise<Dose[]> {
  return database
    .select()
    .from(doses)
    .where(
      and(
        buildDoseRangeCondition(range),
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

/** Returns every dose, or those of `treatmentId`, or those whose `date` or `dueDate` is in `range`. */
export async function listCountedDoses(
  database: Database,
  { treatmentId, range }: { treatmentId?: string; range?: DateRange },
): Promise<CountedDose[]> {
  const [columns] = await database
    .select({
      dates: aggregateColumn<LocalDate>(doses.date),
      treatmentIds: aggregateColumn<string>(doses.treatmentId),
      dueDates: aggregateColumn<CountedDose['dueDate']>(doses.dueDate),
      slotIndexes: aggregateColumn<CountedDose['slotIndex']>(doses.slotIndex),
      takenFlags: aggregateColumn(eq(doses.status, 'taken')),
    })
    .from(doses)
    .where(
      and(
        treatmentId === undefined ? undefined : eq(doses.treatmentId, treatmentId),
        buildDoseRangeCondition(range),
      ),
    );
  if (!columns) return [];
  return columns.dates.map((date, index) => ({
    date,
    treatmentId: columns.treatmentIds[index] ?? '',
    dueDate: columns.dueDates[index] ?? null,
    slotIndex: columns.slotIndexes[index] ?? 0,
    status: columns.takenFlags[index] ? 'taken' : 'skipped',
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
