import { addDays, toInstant } from '@psolace/core/dates';
import type { Note } from '@psolace/core/notes';

import { createRecordFields } from '@/db/record-fields';
import { notes } from '@/db/schema';

import { insertRows, type SampleContext } from './sample-context';

const DAYS_PER_NOTE = 11;

/** A diary longer than a year gets this many, as a load test of the list. */
const LONG_DIARY_NOTE_COUNT = 5000;

const TEXTS = [
  'Ask at the check-up: is it all right to use the cream on my ears?',
  'Short sleeves at work today, and nobody seemed to notice.',
  'Deadline week. I scratch without noticing while I read, mostly the left elbow. Keeping a ball of putty on the desk helps a little.',
  'Changed to an unscented washing powder.',
  'Fingers too stiff for shirt buttons until about nine.',
];

export async function insertSampleNotes({
  database,
  today,
  dayCount,
}: SampleContext): Promise<void> {
  const noteCount = dayCount > 365 ? LONG_DIARY_NOTE_COUNT : Math.round(dayCount / DAYS_PER_NOTE);
  const sampleNotes = Array.from({ length: noteCount }, (_, index): Note => {
    const date = addDays(today, -1 - Math.floor((index * (dayCount - 1)) / noteCount));
    return {
      ...createRecordFields(),
      createdAt: toInstant(date, '21:00').toISOString(),
      date,
      text: TEXTS[index % TEXTS.length] ?? '',
    };
  });
  await insertRows(database, notes, sampleNotes);
}
