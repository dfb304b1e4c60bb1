import type { DateRange, LocalDate } from '@psolace/core/dates';
import { getPresetRange, type RangePreset } from '@psolace/core/overview';
import type { SummaryRecords } from '@psolace/core/summary';
import { findTriggerPatterns } from '@psolace/core/triggers';

import type { Database } from '@/db/database';
import { findFirstRecordDate } from '@/db/repositories/diary-dates';
import { listDlqiResponses } from '@/db/repositories/dlqi';
import { listDoses } from '@/db/repositories/doses';
import { listEntries } from '@/db/repositories/entries';
import { listDiaryNotes } from '@/db/repositories/notes';
import { listPhotos } from '@/db/repositories/photos';
import { listProgramRuns, listRunEntryDates } from '@/db/repositories/programs';
import { listTreatments } from '@/db/repositories/treatments';

export type SummaryPeriod = RangePreset | DateRange;

export async function loadSummaryRecords(
  database: Database,
  period: SummaryPeriod,
  today: LocalDate,
): Promise<SummaryRecords> {
  const range =
    typeof period === 'string'
      ? getPresetRange(period, today, await findFirstRecordDate(database))
      : period;
  const entries = await listEntries(database, range);
  const runs = await listProgramRuns(database);
  return {
    range,
    entries,
    notes: await listDiaryNotes(database, range),
    dlqiResponses: await listDlqiResponses(database, range),
    photos: await listPhotos(database, range),
    doses: await listDoses(database, range),
    treatments: await listTreatments(database),
    programRuns: await Promise.all(
      runs.map(async (run) => ({ ...run, entryDates: await listRunEntryDates(database, run) })),
    ),
    triggerPatterns: findTriggerPatterns(entries),
  };
}
