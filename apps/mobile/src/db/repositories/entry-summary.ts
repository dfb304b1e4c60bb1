import type { DateRange } from '@psolace/core/dates';
import { type AnswerTotals, type EntryFindings, SUMMARY_ANSWER_NAMES } from '@psolace/core/summary';
import { and, between, count, eq, isNotNull, or, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { selectJsonRows } from '@/db/json-rows';
import { dailyEntries } from '@/db/schema/entries';

export async function sumAnswers(database: Database, range: DateRange): Promise<AnswerTotals> {
  const fields = SUMMARY_ANSWER_NAMES.map((name) => {
    const total = {
      answeredDayCount: count(dailyEntries[name]),
      sum: sql<number>`total(${dailyEntries[name]})`,
    };
    return [name, total] as const;
  });
  const [totals = {}] = await database
    .select(Object.fromEntries(fields))
    .from(dailyEntries)
    .where(between(dailyEntries.date, range.startDate, range.endDate));
  return totals;
}

/** Returns the findings of each entry in `range` that has one, oldest first. */
export function listEntryFindings(database: Database, range: DateRange): Promise<EntryFindings[]> {
  const { date, swollenJoints, bodySurfaceAreaPercent, highImpactSites, sideEffects } =
    dailyEntries;
  const hasFinding = or(
    eq(dailyEntries.jointSwelling, true),
    ...[bodySurfaceAreaPercent, highImpactSites, sideEffects].map(isNotNull),
  );
  const rows = database
    .select({ date, swollenJoints, bodySurfaceAreaPercent, highImpactSites, sideEffects })
    .from(dailyEntries)
    .where(and(between(date, range.startDate, range.endDate), hasFinding))
    .orderBy(date)
    .as('findings');
  return selectJsonRows(
    database,
    rows,
    sql`json_object(
      'date', date,
      'swollenJoints', json(swollen_joints),
      'bodySurfaceAreaPercent', body_surface_area_percent,
      'highImpactSites', json(high_impact_sites),
      'sideEffects', side_effects
    )`,
  );
}
