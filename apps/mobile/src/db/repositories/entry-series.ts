import type { DateRange } from '@psolace/core/dates';
import type { AnswerCounts, FactorSelection } from '@psolace/core/overview';
import {
  type AnswerSeriesName,
  type Series,
  type SymptomEntry,
  toSeriesValue,
} from '@psolace/core/statistics';
import { and, between, count, isNotNull, type SQL } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { dailyEntries } from '@/db/schema/entries';

function buildRangeCondition({ startDate, endDate }: DateRange): SQL {
  return between(dailyEntries.date, startDate, endDate);
}

/** Returns the symptom columns of the entries in `range`, oldest first. */
export async function listSymptomEntries(
  database: Database,
  range: DateRange,
): Promise<SymptomEntry[]> {
  const { date, redness, scaling, itching, skinPain, jointPain, jointSwelling } = dailyEntries;
  return database
    .select({ date, redness, scaling, itching, skinPain, jointPain, jointSwelling })
    .from(dailyEntries)
    .where(buildRangeCondition(range))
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
    .where(buildRangeCondition(range));
  // An aggregate query without GROUP BY always returns one row.
  return answerCounts as AnswerCounts;
}

async function getAnswerSeries(
  database: Database,
  name: AnswerSeriesName,
  range: DateRange,
): Promise<Series> {
  const rows = await database
    .select({ date: dailyEntries.date, answer: dailyEntries[name] })
    .from(dailyEntries)
    .where(and(buildRangeCondition(range), isNotNull(dailyEntries[name])))
    .orderBy(dailyEntries.date);
  return rows.flatMap(({ date, answer }) => {
    const value = toSeriesValue(answer);
    return value === null ? [] : { date, value };
  });
}

async function getTagSeries(database: Database, tag: string, range: DateRange): Promise<Series> {
  const rows = await database
    .select({ date: dailyEntries.date, tags: dailyEntries.triggerTags })
    .from(dailyEntries)
    .where(buildRangeCondition(range))
    .orderBy(dailyEntries.date);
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
