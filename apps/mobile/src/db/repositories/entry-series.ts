import type { DateRange, LocalDate } from '@psolace/core/dates';
import type { DailyEntry } from '@psolace/core/entries';
import type { AnswerCounts, FactorSelection } from '@psolace/core/overview';
import {
  type AnswerSeriesName,
  type Series,
  type SymptomEntry,
  toSeriesValue,
} from '@psolace/core/statistics';
import { between, count, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { dailyEntries } from '@/db/schema/entries';

function buildRangeCondition({ startDate, endDate }: DateRange): SQL {
  return between(dailyEntries.date, startDate, endDate);
}

/**
 * Returns the date and `columns` of each entry in `range`, oldest first. The rows travel as one JSON
 * value: for ten years, that is several times faster than transferring and mapping each cell.
 */
async function selectTuples<Values extends unknown[]>(
  database: Database,
  columns: { [Index in keyof Values]: SQLWrapper },
  range: DateRange,
): Promise<[LocalDate, ...Values][]> {
  const tuple = sql`json_array(${sql.join([dailyEntries.date, ...columns], sql`, `)})`;
  const [result] = await database
    .select({ json: sql<string>`json_group_array(${tuple})` })
    .from(dailyEntries)
    .where(buildRangeCondition(range));
  const tuples = JSON.parse(result?.json ?? '[]') as [LocalDate, ...Values][];
  // An ORDER BY inside the aggregate would double the time of the query.
  return tuples.sort((first, second) => (first[0] < second[0] ? -1 : 1));
}

/** Returns the symptom columns of the entries in `range`, oldest first. */
export async function listSymptomEntries(
  database: Database,
  range: DateRange,
): Promise<SymptomEntry[]> {
  const { redness, scaling, itching, skinPain, jointPain, jointSwelling } = dailyEntries;
  const tuples = await selectTuples<[number, number, number, number, number, 0 | 1]>(
    database,
    [redness, scaling, itching, skinPain, jointPain, jointSwelling],
    range,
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

async function getAnswerSeries(
  database: Database,
  name: AnswerSeriesName,
  range: DateRange,
): Promise<Series> {
  // SQLite stores yes and no as 1 and 0, and a multiple choice as a JSON array.
  const column = sql`json(${dailyEntries[name]})`;
  const tuples = await selectTuples<[DailyEntry[AnswerSeriesName]]>(database, [column], range);
  return tuples.flatMap(([date, answer]) => {
    const value = toSeriesValue(answer);
    return value === null ? [] : { date, value };
  });
}

async function getTagSeries(database: Database, tag: string, range: DateRange): Promise<Series> {
  const column = sql`json(${dailyEntries.triggerTags})`;
  const tuples = await selectTuples<[string[]]>(database, [column], range);
  return tuples.map(([date, tags]) => ({ date, value: Number(tags.includes(tag)) }));
}

/** A tag's series is 1 on the days that have the tag and 0 on the other logged days. */
export function getFactorSeries(
  database: Database,
  { source, factor }: FactorSelection,
  range: DateRange,
): Promise<Series> {
  return source === 'tag'
    ? getTagSeries(database, factor, range)
    : getAnswerSeries(database, factor, range);
}
