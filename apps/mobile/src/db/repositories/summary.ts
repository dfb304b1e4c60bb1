import type { DateRange } from '@psolace/core/dates';
import { type AnswerTotals, type EntryFindings, SUMMARY_ANSWER_NAMES } from '@psolace/core/summary';
import { and, count, eq, isNotNull, or, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { dailyEntries } from '@/db/schema/entries';
import { aggregateColumn, buildRangeCondition, buildTotal } from '@/db/sql-expressions';

export async function sumAnswers(database: Database, range: DateRange): Promise<AnswerTotals> {
  const fields = SUMMARY_ANSWER_NAMES.map((name) => {
    const total = {
      answeredDayCount: count(dailyEntries[name]),
      sum: buildTotal(dailyEntries[name]),
    };
    return [name, total] as const;
  });
  const [totals = {}] = await database
    .select(Object.fromEntries(fields))
    .from(dailyEntries)
    .where(buildRangeCondition(dailyEntries.date, range));
  return totals;
}

/** Returns the findings of each entry in `range` that has one, oldest first. */
export async function listEntryFindings(
  database: Database,
  range: DateRange,
): Promise<EntryFindings[]> {
  const { date, swollenJoints, bodySurfaceAreaPercent, highImpactSites, sideEffects } =
    dailyEntries;
  const hasFinding = or(
    eq(dailyEntries.jointSwelling, true),
    ...[bodySurfaceAreaPercent, highImpactSites, sideEffects].map(isNotNull),
  );
  const rows = database
    .select({ date, swollenJoints, bodySurfaceAreaPercent, highImpactSites, sideEffects })
    .from(dailyEntries)
    .where(and(buildRangeCondition(date, range), hasFinding))
    .orderBy(date)
    .as('findings');
  const findingJson = sql`json_object(
      'date', date,
      'swollenJoints', json(swollen_joints),
      'bodySurfaceAreaPercent', body_surface_area_percent,
      'highImpactSites', json(high_impact_sites),
      'sideEffects', side_effects
    )`;
  const [result] = await database
    .select({ findings: aggregateColumn<EntryFindings>(findingJson) })
    .from(rows);
  return result?.findings ?? [];
}
