import { countDaysBetween, getTrailingRange, toInstant } from '@psolace/core/dates';
import { type DlqiResponse, scoreDlqiAnswers } from '@psolace/core/dlqi';
import { calculateSkinScore } from '@psolace/core/entries';

import { createRecordFields } from '@/db/record-fields';
import { listEntries } from '@/db/repositories/entries';
import { dlqiResponses } from '@/db/schema';

import { insertRows, type SampleContext } from './sample-context';

const RECENT_DAYS_AGO = [3, 17, 36, 54];
const EARLIER_INTERVAL_DAYS = 28;

/** Each item's score per point of the skin score. Null is always "Not relevant". */
const ITEM_WEIGHTS = [0.45, 0.36, 0.15, 0.4, 0.22, 0.17, 0.13, 0.1, null, 0.26];

function isResponseDay(daysAgo: number): boolean {
  const isEarlier = daysAgo > 2 * EARLIER_INTERVAL_DAYS;
  return isEarlier ? daysAgo % EARLIER_INTERVAL_DAYS === 0 : RECENT_DAYS_AGO.includes(daysAgo);
}

/** Inserts responses whose totals follow the skin score of the sample entries. */
export async function insertSampleDlqiResponses({
  database,
  today,
  dayCount,
}: SampleContext): Promise<void> {
  const entries = await listEntries(database, getTrailingRange(today, dayCount));
  const responses = entries
    .filter((entry) => isResponseDay(countDaysBetween(entry.date, today)))
    .map((entry): DlqiResponse => {
      const answers = ITEM_WEIGHTS.map(
        (weight) => weight && Math.min(3, Math.round(weight * calculateSkinScore(entry))),
      );
      return {
        ...createRecordFields(),
        completedAt: toInstant(entry.date, '19:30').toISOString(),
        date: entry.date,
        answers,
        ...scoreDlqiAnswers(answers),
      };
    });
  await insertRows(database, dlqiResponses, responses);
}
