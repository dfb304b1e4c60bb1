import {
  addDays,
  type DateRange,
  getTrailingRange,
  isDateInRange,
  type LocalDate,
} from '@psolace/core/dates';
import {
  calculateBodySurfaceAreaPercent,
  type DailyEntry,
  EMPTY_ENTRY_DRAFT,
  type EntryDraft,
  type EntryValues,
  getEditWindow,
  hasEntryChanges,
  pickSymptomValues,
} from '@psolace/core/entries';
import { getElapsedRange, isSkinAreaDue, type ProgramRun } from '@psolace/core/programs';

import type { Database } from '@/db/database';
import {
  deleteEntry,
  findEntry,
  listEntries,
  listTriggerTags,
  upsertEntry,
} from '@/db/repositories/entries';
import { deleteDraft, findDraft, saveDraft } from '@/db/repositories/key-value';
import { listProgramRuns } from '@/db/repositories/programs';
import { refreshActiveRun } from '@/services/programs/program-runs';

/** The user's own tags are offered again for this many days after their last use. */
const TAG_HISTORY_DAYS = 365;

export interface EntryFormData {
  date: LocalDate;
  entry: DailyEntry | null;
  previousEntry: DailyEntry | null;
  /** Null when there is no unsaved change. */
  draft: EntryDraft | null;
  editWindow: DateRange;
  /** The run that `date` belongs to. */
  programRun: ProgramRun | null;
  isSkinAreaDue: boolean;
  usedTags: string[];
}

interface EntryChange {
  date: LocalDate;
  values: EntryValues;
  /** The date on which the user began the change. */
  today: LocalDate;
}

export class EditWindowError extends Error {}

export function getEntryDraftKey(date: LocalDate): string {
  return `entry:${date}`;
}

async function loadDateRules(
  database: Database,
  date: LocalDate,
  today: LocalDate,
): Promise<Pick<EntryFormData, 'editWindow' | 'programRun'>> {
  const activeRun = await refreshActiveRun(database, today);
  const runs = activeRun ? [activeRun] : await listProgramRuns(database);
  return {
    editWindow: getEditWindow(today, activeRun?.startDate ?? null),
    programRun: runs.find((run) => isDateInRange(date, getElapsedRange(run, today))) ?? null,
  };
}

export async function loadEntryFormData(
  database: Database,
  date: LocalDate,
  today: LocalDate,
): Promise<EntryFormData> {
  const { editWindow, programRun } = await loadDateRules(database, date, today);
  const entry = await findEntry(database, date);
  const draft = await findDraft<EntryDraft>(database, getEntryDraftKey(date));
  return {
    date,
    entry,
    previousEntry: await findEntry(database, addDays(date, -1)),
    draft: draft && hasEntryChanges(draft, entry ?? EMPTY_ENTRY_DRAFT) ? draft : null,
    usedTags: await listTriggerTags(database, getTrailingRange(today, TAG_HISTORY_DAYS)),
    editWindow,
    programRun,
    isSkinAreaDue:
      programRun !== null &&
      isSkinAreaDue(programRun, date, await listEntries(database, programRun)),
  };
}

/** Stores the entry of `date` with its derived fields. Rejects a date outside the edit window. */
export async function saveEntry(
  database: Database,
  { date, values, today }: EntryChange,
): Promise<void> {
  const { editWindow, programRun } = await loadDateRules(database, date, today);
  if (!isDateInRange(date, editWindow)) {
    throw new EditWindowError(
      `date ${date} is outside the edit window ${editWindow.startDate} to ${editWindow.endDate}`,
    );
  }
  await upsertEntry(database, {
    ...values,
    date,
    programRunId: programRun?.id ?? null,
    swollenJoints: values.jointSwelling ? values.swollenJoints : [],
    bodySurfaceAreaPercent: calculateBodySurfaceAreaPercent(values.handprints),
  });
}

export async function saveEntryAndDeleteDraft(
  database: Database,
  change: EntryChange,
): Promise<void> {
  await database.transaction(async (transaction) => {
    await saveEntry(transaction, change);
    await deleteDraft(transaction, getEntryDraftKey(change.date));
  });
}

/**
 * Logs `today` with the symptoms of `source`. Its draft takes them too, and keeps its other input.
 * Returns the draft as it was, for `undoCopySymptoms`.
 */
export async function copySymptoms(
  database: Database,
  source: DailyEntry,
  today: LocalDate,
): Promise<EntryDraft | null> {
  const symptomValues = pickSymptomValues(source);
  const draftKey = getEntryDraftKey(today);
  return database.transaction(async (transaction) => {
    const values = { ...EMPTY_ENTRY_DRAFT, ...symptomValues };
    await saveEntry(transaction, { date: today, today, values });
    const draft = await findDraft<EntryDraft>(transaction, draftKey);
    if (draft) await saveDraft(transaction, draftKey, { ...draft, ...symptomValues });
    return draft;
  });
}

export async function undoCopySymptoms(
  database: Database,
  { date, draft }: Pick<EntryFormData, 'date' | 'draft'>,
): Promise<void> {
  await database.transaction(async (transaction) => {
    await deleteEntry(transaction, date);
    if (draft) await saveDraft(transaction, getEntryDraftKey(date), draft);
  });
}

export async function deleteEntryAndDraft(database: Database, date: LocalDate): Promise<void> {
  await database.transaction(async (transaction) => {
    await deleteEntry(transaction, date);
    await deleteDraft(transaction, getEntryDraftKey(date));
  });
}
