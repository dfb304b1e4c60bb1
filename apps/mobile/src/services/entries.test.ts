import { EMPTY_ENTRY_DRAFT, type EntryValues } from '@psolace/core/entries';
import { buildDailyEntry } from '@psolace/core/testing/entries';
import { buildProgramRun } from '@psolace/core/testing/programs';
import { openTestDatabase } from '@test/test-diary';

import type { Database } from '@/db/database';
import { findEntry } from '@/db/repositories/entries';
import { saveDraft } from '@/db/repositories/key-value';
import { dailyEntries, programRuns } from '@/db/schema';

import {
  copySymptoms,
  EditWindowError,
  getEntryDraftKey,
  loadEntryFormData,
  saveEntry,
} from './entries';

const today = '2027-01-09';
let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

function saveValues(overrides: Partial<EntryValues>, date = today) {
  return saveEntry(database, { date, today, values: buildDailyEntry(overrides) });
}

it('updates the first entry on a second save of its date', async () => {
  await saveValues({ itching: 2 });
  const firstEntry = await findEntry(database, today);

  await saveValues({ itching: 9 });

  expect(await database.select().from(dailyEntries)).toMatchObject([
    { id: firstEntry?.id, itching: 9 },
  ]);
});

it.each(['2027-01-10', '2026-12-09'])('rejects %s, outside the edit window', async (date) => {
  await expect(saveValues({}, date)).rejects.toThrow(EditWindowError);
});

it('rejects a date before the active run', async () => {
  await database.insert(programRuns).values(buildProgramRun({ startDate: today }));

  await expect(saveValues({}, '2027-01-08')).rejects.toThrow(EditWindowError);
});

it('links the entry to the active run', async () => {
  const run = buildProgramRun({ startDate: '2027-01-01' });
  await database.insert(programRuns).values(run);

  await saveValues({});

  expect(await findEntry(database, today)).toMatchObject({ programRunId: run.id });
});

it('stores no joints when swelling is off', async () => {
  await saveValues({ jointSwelling: false, swollenJoints: ['left.knee'] });

  expect(await findEntry(database, today)).toMatchObject({ swollenJoints: [] });
});

it('stores handprints as a body surface area percentage', async () => {
  await saveValues({ handprints: { head: 0.5, arms: 2, trunk: 0, legs: 4 } });

  expect(await findEntry(database, today)).toMatchObject({ bodySurfaceAreaPercent: 6.5 });
});

it('merges copied symptoms into the draft of that date', async () => {
  await saveDraft(database, getEntryDraftKey(today), { ...EMPTY_ENTRY_DRAFT, note: 'Unsaved' });

  await copySymptoms(database, buildDailyEntry({ itching: 7 }), today);

  const { draft } = await loadEntryFormData(database, today, today);
  expect(draft).toMatchObject({ itching: 7, note: 'Unsaved' });
});

it('ignores a draft that equals the stored entry', async () => {
  await saveValues({ itching: 2 });
  await saveDraft(database, getEntryDraftKey(today), buildDailyEntry({ itching: 2 }));

  const { draft } = await loadEntryFormData(database, today, today);

  expect(draft).toBeNull();
});
