import type { DateRange } from '@psolace/core/dates';
import type { DlqiResponse } from '@psolace/core/dlqi';
import type { SymptomSums } from '@psolace/core/treatments';
import { count, desc } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { dlqiResponses } from '@/db/schema/dlqi';
import { dailyEntries } from '@/db/schema/entries';
import { buildRangeCondition, buildTotal } from '@/db/sql-expressions';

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
    .where(buildRangeCondition(dailyEntries.date, range));
  // An aggregate query without GROUP BY always returns one row.
  return { ...sums, range } as SymptomSums;
}

export async function findLastDlqiResponse(
  database: Database,
  range: DateRange,
): Promise<DlqiResponse | null> {
  const [response] = await database
    .select()
    .from(dlqiResponses)
    .where(buildRangeCondition(dlqiResponses.date, range))
    .orderBy(desc(dlqiResponses.date), desc(dlqiResponses.completedAt))
    .limit(1);
  return response ?? null;
}
