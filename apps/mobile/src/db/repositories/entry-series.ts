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
 * Selects `fields` of the entries in `range`, oldest first, as one JSON value. For ten years of
 * entries, parsing it is several times faster than transferring and mapping each cell.
 */
async function selectAsJson<Row>(
  database: Database,
  fields: Record<keyof Row, SQLWrapper>,
  range: DateRange,
): Promise<Row[]> {
  const pairs = Object.entries<SQLWrapper>(fields).map(([key, value]) => sql`${key}, ${value}`);
  const row = sql`json_object(${sql.join(pairs, sql`, `)})`;
  const [result] = await database
    .select({ json: sql<string>`json_group_array(${row} order by ${dailyEntries.date})` })
    .from(dailyEntries)
    .where(buildRangeCondition(range));
  return result ? (JSON.parse(result.json) as Row[]) : [];
}

/** Returns the symptom columns of the entries in `range`, oldest first. */
export function listSymptomEntries(database: Database, range: DateRange): Promise<SymptomEntry[]> {
  const { date, redness, scaling, itching, skinPain, jointPain } = dailyEntries;
  const jointSwelling = sql`json(iif(${dailyEntries.jointSwelling}, 'true', 'false'))`;
  return selectAsJson<SymptomEntry>(
    database,
    { date, redness, scaling, itching, skinPain, jointPain, jointSwelling },
    range,
  );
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
  const rows = await selectAsJson<{ date: LocalDate; answer: DailyEntry[AnswerSeriesName] }>(
    database,
    { date: dailyEntries.date, answer: sql`json(${dailyEntries[name]})` },
    range,
  );
  return rows.flatMap(({ date, answer }) => {
    const value = toSeriesValue(answer);
    return value === null ? [] : { date, value };
  });
}

async function getTagSeries(database: Database, tag: string, range: DateRange): Promise<Series> {
  const rows = await selectAsJson<{ date: LocalDate; tags: string[] }>(
    database,
    { date: dailyEntries.date, tags: sql`json(${dailyEntries.triggerTags})` },
    range,
  );
  return rows.map(({ date, tags }) => ({ date, value: Number(tags.includes(tag)) }));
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
