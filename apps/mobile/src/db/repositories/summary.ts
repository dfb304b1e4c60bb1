import type { DateRange, LocalDate } from '@psolace/core/dates';
import { type AnswerTotals, type EntryFindings, SUMMARY_ANSWER_NAMES } from '@psolace/core/summary';
import type { CountedDose } from '@psolace/core/treatments';
import { and, between, count, eq, isNotNull, or, type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { aggregateColumn } from '@/db/json-columns';
import { selectJsonRows } from '@/db/json-rows';
import { dailyEntries } from '@/db/schema/entries';
import { doses } from '@/db/schema/treatments';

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

function buildDoseCondition({ startDate, endDate }: DateRange): SQL | undefined {
  return or(between(doses.date, startDate, endDate), between(doses.dueDate, startDate, endDate));
}

/**
 * Returns the doses whose `date` or `dueDate` is in `range`, or all of them for null. It covers all
 * treatments at once: a condition on one makes SQLite scan that treatment's whole history.
 */
export async function listSummaryDoses(
  database: Database,
  range: DateRange | null,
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
    .where(range ? buildDoseCondition(range) : undefined);
  if (!columns) return [];
  return columns.dates.map((date, index) => ({
    date,
    treatmentId: columns.treatmentIds[index] ?? '',
    dueDate: columns.dueDates[index] ?? null,
    slotIndex: columns.slotIndexes[index] ?? 0,
    status: columns.takenFlags[index] ? 'taken' : 'skipped',
  }));
}
