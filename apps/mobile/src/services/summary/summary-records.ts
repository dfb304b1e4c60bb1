import {
  addDays,
  type DateRange,
  getLaterDate,
  getTrailingRange,
  type LocalDate,
} from '@psolace/core/dates';
import { getPresetRange, type RangePreset } from '@psolace/core/overview';
import type { ProgramRun } from '@psolace/core/programs';
import type { SymptomEntry } from '@psolace/core/statistics';
import type { SummaryRecords } from '@psolace/core/summary';
import {
  findTriggerPatterns,
  TRIGGER_MIN_ENTRY_COUNT,
  TRIGGER_WINDOW_DAYS,
  type TriggerPattern,
} from '@psolace/core/triggers';

import type { Database } from '@/db/database';
import { findFirstRecordDate, hasRecordBetween } from '@/db/repositories/diary-dates';
import { listDlqiResponses } from '@/db/repositories/dlqi';
import { listCountedDoses } from '@/db/repositories/doses';
import { listSymptomEntries, listTriggerEntries } from '@/db/repositories/entry-series';
import { countDiaryNotes, listDiaryNotes } from '@/db/repositories/notes';
import { listProgramRuns, listRunEntryDates } from '@/db/repositories/programs';
import { listEntryFindings, sumAnswers } from '@/db/repositories/summary';
import { listTreatments } from '@/db/repositories/treatments';

/** The screen reads further notes when they are opened, and the PDF when it is shared. */
const INITIAL_NOTE_COUNT = 10;

export type SummaryPeriod = RangePreset | DateRange;

export interface SummaryData {
  /** The photos are read separately, because they depend on the user's choice. */
  records: Omit<SummaryRecords, 'photos'>;
  /** False when the range holds no entry, note, DLQI response, dose or photo. */
  hasRecords: boolean;
  isDiaryEmpty: boolean;
  allProgramRuns: ProgramRun[];
}

async function resolvePeriod(
  database: Database,
  period: SummaryPeriod,
  today: LocalDate,
): Promise<DateRange> {
  if (typeof period !== 'string') return period;
  const firstDate = period === 'all' ? await findFirstRecordDate(database) : null;
  return getPresetRange(period, today, firstDate);
}

/** Reads the factors only for the days that the search covers. */
async function searchTriggerPatterns(
  database: Database,
  entries: SymptomEntry[],
  range: DateRange,
): Promise<TriggerPattern[]> {
  const endDate = entries.at(-1)?.date;
  if (endDate === undefined || entries.length < TRIGGER_MIN_ENTRY_COUNT) return [];
  const windowStart = getTrailingRange(endDate, TRIGGER_WINDOW_DAYS).startDate;
  const startDate = getLaterDate(range.startDate, windowStart);
  return findTriggerPatterns(await listTriggerEntries(database, { startDate, endDate }));
}

export async function loadSummaryData(
  database: Database,
  period: SummaryPeriod,
  today: LocalDate,
): Promise<SummaryData> {
  const range = await resolvePeriod(database, period, today);
  const entries = await listSymptomEntries(database, range);
  const allProgramRuns = await listProgramRuns(database);
  const programRuns = await Promise.all(
    allProgramRuns
      .filter((run) => run.startDate <= range.endDate && run.endDate >= range.startDate)
      .map(async (run) => ({ ...run, entryDates: await listRunEntryDates(database, run) })),
  );
  const hasRecords =
    entries.length > 0 ||
    (await hasRecordBetween(database, addDays(range.startDate, -1), range.endDate));
  return {
    records: {
      range,
      entries,
      findings: await listEntryFindings(database, range),
      answerTotals: await sumAnswers(database, range),
      triggerPatterns: await searchTriggerPatterns(database, entries, range),
      notes: await listDiaryNotes(database, range, INITIAL_NOTE_COUNT),
      noteCount: await countDiaryNotes(database, range),
      dlqiResponses: await listDlqiResponses(database, range),
      treatments: await listTreatments(database),
      // For the whole diary, a table scan reads half as many pages as the two date indexes do.
      doses: await listCountedDoses(database, period === 'all' ? {} : { range }),
      programRuns,
    },
    hasRecords,
    isDiaryEmpty: !hasRecords && !(await hasRecordBetween(database, null, today)),
    allProgramRuns,
  };
}
