import type { Treatment, TreatmentValues } from '@psolace/core/treatments';
import { eq } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { createRecordFields, getCurrentTimestamp } from '@/db/record-fields';
import { treatments } from '@/db/schema/treatments';

/** Returns every treatment, stopped ones included, earliest start first. */
export async function listTreatments(database: Database): Promise<Treatment[]> {
  return database.select().from(treatments).orderBy(treatments.startDate, treatments.name);
}

export async function findTreatment(database: Database, id: string): Promise<Treatment | null> {
  const [treatment] = await database.select().from(treatments).where(eq(treatments.id, id));
  return treatment ?? null;
}

export async function insertTreatment(
  database: Database,
  values: TreatmentValues,
): Promise<Treatment> {
  const treatment = { ...values, ...createRecordFields() };
  await database.insert(treatments).values(treatment);
  return treatment;
}

export async function updateTreatment(
  database: Database,
  id: string,
  values: Partial<TreatmentValues>,
): Promise<void> {
  await database
    .update(treatments)
    .set({ ...values, updatedAt: getCurrentTimestamp() })
    .where(eq(treatments.id, id));
}

/** Also deletes the treatment's doses, by cascade. */
export async function deleteTreatment(database: Database, id: string): Promise<void> {
  await database.delete(treatments).where(eq(treatments.id, id));
}
