import type { DateRange, LocalDate } from '@psolace/core/dates';
import {
  type AnswerCounts,
  type FactorSelection,
  getFactorRange,
  type LaggedFactor,
} from '@psolace/core/overview';
import type { FactorSeriesName, Series, SymptomEntry } from '@psolace/core/statistics';
import type { TriggerEntry } from '@psolace/core/triggers';
import { and, count, eq, isNotNull, type SQL, sql, type Subquery } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { dailyEntries } from '@/db/schema/entries';
import { doses } from '@/db/schema/treatments';
import { aggregateColumn, buildRangeCondition } from '@/db/sql-expressions';

const { date, redness, scaling, itching, skinPain, jointPain, jointSwelling } = dailyEntries;
const SYMPTOM_COLUMNS = { date, redness, scaling, itching, skinPain, jointPain, jointSwelling };

/** Returns the symptom columns of the entries in `range`, oldest first. */
export async function listSymptomEntries(
  database: Database,
  range: DateRange,
): Promise<SymptomEntry[]> {
  const rows = database
    .select(SYMPTOM_COLUMNS)
    .from(dailyEntries)
    .where(buildRangeCondition(dailyEntries.date, range))
    .orderBy(date)
    .as('entries');
  const [columns] = await database
    .select({
      dates: aggregateColumn<LocalDate>(rows.date),
      redness: aggregateColumn(rows.redness),
      scaling: aggregateColumn(rows.scaling),
      itching: aggregateColumn(rows.itching),
      skinPain: aggregateColumn(rows.skinPain),
      jointPain: aggregateColumn(rows.jointPain),
      jointSwelling: aggregateColumn(rows.jointSwelling),
    })
    .from(rows);
  if (!columns) return [];
  return columns.dates.map((entryDate, index) => ({
    date: entryDate,
    redness: columns.redness[index] ?? 0,
    scaling: columns.scaling[index] ?? 0,
    itching: columns.itching[index] ?? 0,
    skinPain: columns.skinPain[index] ?? 0,
    jointPain: columns.jointPain[index] ?? 0,
    jointSwelling: columns.jointSwelling[index] === 1,
  }));
}

/** Returns the columns that the trigger search reads, oldest first. */
export async function listTriggerEntries(
  database: Database,
  range: DateRange,
): Promise<TriggerEntry[]> {
  const { stress, sleepHours, sleepQuality, alcoholUnits, exerciseMinutes, smoked } = dailyEntries;
  const factorColumns = { stress, sleepHours, sleepQuality, alcoholUnits, exerciseMinutes, smoked };
  return database
    .select({ ...SYMPTOM_COLUMNS, ...factorColumns, triggerTags: dailyEntries.triggerTags })
    .from(dailyEntries)
    .where(buildRangeCondition(dailyEntries.date, range))
    .orderBy(date);
}

export async function countAnswers(database: Database, range: DateRange): Promise<AnswerCounts> {
  const [answerCounts] = await database
    .select({
      mood: count(dailyEntries.mood),
      stress: count(dailyEntries.stress),
      sleepHours: count(dailyEntries.sleepHours),
      sleepQuality: count(dailyEntries.sleepQuality),
      alcoholUnits: count(dailyEntries.alcoholUnits),
      exerciseMinutes: count(dailyEntries.exerciseMinutes),
      smoked: count(dailyEntries.smoked),
    })
    .from(dailyEntries)
    .where(buildRangeCondition(dailyEntries.date, range));
  // An aggregate query without GROUP BY always returns one row.
  return answerCounts as AnswerCounts;
}

/** Selects `value` for each entry in `range` where it is not NULL. */
function selectEntryPoints(database: Database, value: SQL, range: DateRange): Subquery {
  return database
    .select({ date: dailyEntries.date, value: value.as('value') })
    .from(dailyEntries)
    .where(and(buildRangeCondition(dailyEntries.date, range), isNotNull(value)))
    .orderBy(dailyEntries.date)
    .as('points');
}

/** Selects `getTreatmentTaken` for each date in `range` that has a recorded dose. */
function selectTreatmentTakenPoints(database: Database, range: DateRange): Subquery {
  return database
    .select({ date: doses.date, value: sql`max(${eq(doses.status, 'taken')})`.as('value') })
    .from(doses)
    .where(buildRangeCondition(doses.date, range))
    .groupBy(doses.date)
    .orderBy(doses.date)
    .as('points');
}

function buildAnswerValue(name: Exclude<FactorSeriesName, 'treatmentTaken'>): SQL {
  switch (name) {
    case 'head':
    case 'arms':
    case 'trunk':
    case 'legs':
      return sql`json_extract(${dailyEntries.handprints}, ${`$.${name}`})`;
    case 'highImpactSites':
      return sql`json_array_length(${dailyEntries.highImpactSites})`;
    default:
      // SQLite stores yes and no as 1 and 0.
      return sql`${dailyEntries[name]}`;
  }
}

function buildTagValue(tag: string): SQL {
  return sql`exists (select 1 from json_each(${dailyEntries.triggerTags}) where atom = ${tag})`;
}

/** Selects the columns `date` and `value`, oldest first. */
function selectFactorPoints(
  database: Database,
  { source, factor }: FactorSelection,
  range: DateRange,
): Subquery {
  if (source === 'tag') return selectEntryPoints(database, buildTagValue(factor), range);
  if (factor === 'treatmentTaken') return selectTreatmentTakenPoints(database, range);
  return selectEntryPoints(database, buildAnswerValue(factor), range);
}

/**
 * Returns, for each date in `range`, the value that the factor had `lagDays` earlier. A tag is 1 on
 * the days that have it and 0 on the other logged days.
 */
export async function getFactorSeries(
  database: Database,
  selection: LaggedFactor,
  range: DateRange,
): Promise<Series> {
  const { lagDays } = selection;
  const shiftedDate = lagDays === 0 ? sql`date` : sql`date(date, ${`+${lagDays} days`})`;
  const [columns] = await database
    .select({ dates: aggregateColumn<LocalDate>(shiftedDate), values: aggregateColumn(sql`value`) })
    .from(selectFactorPoints(database, selection, getFactorRange(range, lagDays)));
  return (
    columns?.dates.map((pointDate, index) => ({
      date: pointDate,
      value: columns.values[index] ?? 0,
    })) ?? []
  );
}
