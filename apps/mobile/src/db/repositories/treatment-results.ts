import type { DateRange } from '@psolace/core/dates';
import type { DlqiResponse } from '@psolace/core/dlqi';
import type { SymptomSums } from '@psolace/core/treatments';
import { between, type Column, count, desc, type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { dlqiResponses } from '@/db/schema/dlqi';
import { dailyEntries } from '@/db/schema/entries';

/** Unlike `sum`, SQLite's `total` is 0 without rows. */
function buildTotal(column: Column): SQL<number> {
  return sql<number>`total(${column})`;
}

export async function sumSymptoms(database: Database, range: DateRange): Promise<SymptomSums> {
  const [sums] = await database
    .select({
      dayCount: count(),
      redness: buildTotal(dailyEntries.redness),
      scaling: buildTotal(dailyEntries.scaling),
      itching: buildTotal(dailyEntries.itching),
      skinPain: buildTotal(dailyEntries.skinPain),
      jointPain: buildTotal(dailyEntries.jointPain),
    })
    .from(dailyEntries)
    .where(between(dailyEntries.date, range.startDate, range.endDate));
  // An aggregate query without GROUP BY always returns one row.
  return { ...sums, range } as SymptomSums;
}

export async function findLastDlqiResponse(
  database: Database,
  { startDate, endDate }: DateRange,
): Promise<DlqiResponse | null> {
  const [response] = await database
    .select()
    .from(dlqiResponses)
    .where(between(dlqiResponses.date, startDate, endDate))
    .orderBy(desc(dlqiResponses.date), desc(dlqiResponses.completedAt))
    .limit(1);
  return response ?? null;
}
