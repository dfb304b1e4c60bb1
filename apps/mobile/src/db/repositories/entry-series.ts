import type { DateRange, LocalDate } from '@psolace/core/dates';
import type { AnswerCounts, FactorSelection } from '@psolace/core/overview';
import type { FactorSeriesName, Series, SeriesPoint, SymptomEntry } from '@psolace/core/statistics';
import { and, between, count, eq, isNotNull, type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { selectJsonRows } from '@/db/json-rows';
import { dailyEntries } from '@/db/schema/entries';
import { doses } from '@/db/schema/treatments';

type SymptomTuple = [LocalDate, number, number, number, number, number, 0 | 1];

/** A `SeriesPoint` from the `date` and `value` columns of a subquery. */
const SERIES_POINT_JSON = sql`json_object('date', date, 'value', value)`;

function buildRangeCondition({ startDate, endDate }: DateRange): SQL {
  return between(dailyEntries.date, startDate, endDate);
}

/** Returns the symptom columns of the entries in `range`, oldest first. */
export async function listSymptomEntries(
  database: Database,
  range: DateRange,
): Promise<SymptomEntry[]> {
  const { date, redness, scaling, itching, skinPain, jointPain, jointSwelling } = dailyEntries;
  const rows = database
    .select({ date, redness, scaling, itching, skinPain, jointPain, jointSwelling })
    .from(dailyEntries)
    .where(buildRangeCondition(range))
    .orderBy(date)
    .as('entries');
  const tuples = await selectJsonRows<SymptomTuple>(
    database,
    rows,
    sql`json_array(date, redness, scaling, itching, skin_pain, joint_pain, joint_swelling)`,
  );
  return tuples.map((tuple) => ({
    date: tuple[0],
    redness: tuple[1],
    scaling: tuple[2],
    itching: tuple[3],
    skinPain: tuple[4],
    jointPain: tuple[5],
    jointSwelling: tuple[6] === 1,
  }));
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
    .where(buildRangeCondition(range));
  // An aggregate query without GROUP BY always returns one row.
  return answerCounts as AnswerCounts;
}

/** Returns `value` for each entry in `range` where it is not NULL. */
function getEntrySeries(database: Database, value: SQL, range: DateRange): Promise<Series> {
  const points = database
    .select({ date: dailyEntries.date, value: value.as('value') })
    .from(dailyEntries)
    .where(and(buildRangeCondition(range), isNotNull(value)))
    .orderBy(dailyEntries.date)
    .as('points');
  return selectJsonRows<SeriesPoint>(database, points, SERIES_POINT_JSON);
}

/** Returns `getTreatmentTaken` for each date in `range` that has a recorded dose. */
function getTreatmentTakenSeries(database: Database, range: DateRange): Promise<Series> {
  const points = database
    .select({ date: doses.date, value: sql`max(${eq(doses.status, 'taken')})`.as('value') })
    .from(doses)
    .where(between(doses.date, range.startDate, range.endDate))
    .groupBy(doses.date)
    .orderBy(doses.date)
    .as('points');
  return selectJsonRows<SeriesPoint>(database, points, SERIES_POINT_JSON);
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

/** A tag's series is 1 on the days that have the tag and 0 on the other logged days. */
export function getFactorSeries(
  database: Database,
  { source, factor }: FactorSelection,
  range: DateRange,
): Promise<Series> {
  if (source === 'tag') return getEntrySeries(database, buildTagValue(factor), range);
  if (factor === 'treatmentTaken') return getTreatmentTakenSeries(database, range);
  return getEntrySeries(database, buildAnswerValue(factor), range);
}
