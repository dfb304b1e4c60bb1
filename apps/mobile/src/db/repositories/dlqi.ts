import type { DateRange } from '@psolace/core/dates';
import type { DlqiResponse } from '@psolace/core/dlqi';
import { eq } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { createRecordFields } from '@/db/record-fields';
import { dlqiResponses } from '@/db/schema/dlqi';
import { buildRangeCondition } from '@/db/sql-expressions';

/** Returns the responses in `range`, or all of them without one, oldest first. */
export async function listDlqiResponses(
  database: Database,
  range?: DateRange,
): Promise<DlqiResponse[]> {
  return database
    .select()
    .from(dlqiResponses)
    .where(buildRangeCondition(dlqiResponses.date, range))
    .orderBy(dlqiResponses.date, dlqiResponses.completedAt);
}

export async function insertDlqiResponse(
  database: Database,
  values: Omit<DlqiResponse, 'id' | 'updatedAt'>,
): Promise<void> {
  await database.insert(dlqiResponses).values({ ...values, ...createRecordFields() });
}

export async function deleteDlqiResponse(database: Database, id: string): Promise<void> {
  await database.delete(dlqiResponses).where(eq(dlqiResponses.id, id));
}
