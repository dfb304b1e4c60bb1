import { describe, expect, it } from 'vitest';

import { buildDiaryTables, buildPopulatedDiaryTables } from '../../test/backup';
import { buildDailyEntry } from '../../test/entries';
import { buildNote } from '../../test/notes';
import { buildProgramRun } from '../../test/programs';
import { buildStoredRecord } from '../../test/records';
import { buildDose, buildTreatment } from '../../test/treatments';
import { type DiaryTables, planRestore, type RestorePlan } from '.';

const LATER = '2027-01-08T12:00:00.000Z';
const USER_ID = buildStoredRecord().id;
const NO_CHANGES = { addedRows: [], replacementRows: [] };

function planMerge(local: Partial<DiaryTables>, backup: Partial<DiaryTables>): RestorePlan {
  return planRestore(buildDiaryTables(local), buildDiaryTables(backup), {
    userId: USER_ID,
    today: '2027-01-09',
  });
}

describe('planRestore', () => {
  it('adds a row that only the backup has', () => {
    const note = buildNote();

    const { changes } = planMerge({ notes: [buildNote()] }, { notes: [note] });

    expect(changes.notes).toEqual({ addedRows: [note], replacementRows: [] });
  });

  it('replaces a row that is newer in the backup', () => {
    const note = buildNote();
    const newerNote = { ...note, text: 'Edited', updatedAt: LATER };

    const { changes } = planMerge({ notes: [note] }, { notes: [newerNote] });

    expect(changes.notes).toEqual({ addedRows: [], replacementRows: [newerNote] });
  });

  it('keeps a row that is newer on the phone', () => {
    const note = buildNote();

    const { changes } = planMerge({ notes: [{ ...note, updatedAt: LATER }] }, { notes: [note] });

    expect(changes.notes).toEqual(NO_CHANGES);
  });

  it('changes nothing when both sides are equal', () => {
    const tables = buildPopulatedDiaryTables();

    const { changes } = planMerge(tables, tables);

    for (const tableChanges of Object.values(changes)) expect(tableChanges).toEqual(NO_CHANGES);
  });

  it('matches entries by date and keeps the local id', () => {
    const localEntry = buildDailyEntry();
    const backupEntry = buildDailyEntry({ redness: 9, updatedAt: LATER });

    const { changes } = planMerge({ dailyEntries: [localEntry] }, { dailyEntries: [backupEntry] });

    expect(changes.dailyEntries.replacementRows).toEqual([{ ...backupEntry, id: localEntry.id }]);
  });

  it('matches scheduled doses by their slot', () => {
    const treatment = buildTreatment();

    const plan = planMerge({ doses: [buildDose(treatment)] }, { doses: [buildDose(treatment)] });

    expect(plan.changes.doses).toEqual(NO_CHANGES);
  });

  it('treats unscheduled doses of one day as separate records', () => {
    const localDose = buildDose(buildTreatment(), { dueDate: null });
    const backupDose = { ...localDose, ...buildStoredRecord() };

    const { changes } = planMerge({ doses: [localDose] }, { doses: [backupDose] });

    expect(changes.doses.addedRows).toEqual([backupDose]);
  });

  it('assigns the profile to the signed-in account', () => {
    const { changes } = planMerge({ profiles: [] }, {});

    expect(changes.profiles.addedRows).toMatchObject([{ userId: USER_ID }]);
  });

  it('skips drafts when the diary is in use', () => {
    const { drafts } = buildPopulatedDiaryTables();

    const { changes } = planMerge({ dailyEntries: [buildDailyEntry()] }, { drafts });

    expect(changes.drafts).toEqual(NO_CHANGES);
  });
});

describe('planRestore with program runs', () => {
  it("ends the backup's run when another run is active on the phone", () => {
    const plan = planMerge(
      { programRuns: [buildProgramRun()] },
      { programRuns: [buildProgramRun()] },
    );

    expect(plan).toMatchObject({
      endsBackupRun: true,
      changes: { programRuns: { addedRows: [{ status: 'ended', endedAt: '2027-01-09' }] } },
    });
  });

  it("keeps the backup's run active when the backup also ends the phone's run", () => {
    const run = buildProgramRun();
    const endedRun = { ...run, status: 'ended', endedAt: '2027-01-02', updatedAt: LATER } as const;
    const nextRun = buildProgramRun({ startDate: '2027-01-03' });

    const { changes } = planMerge({ programRuns: [run] }, { programRuns: [nextRun, endedRun] });

    expect(changes.programRuns).toEqual({ addedRows: [nextRun], replacementRows: [endedRun] });
  });

  it('never reopens a run that ended on the phone', () => {
    const run = buildProgramRun();

    const { changes } = planMerge(
      { programRuns: [{ ...run, status: 'ended', endedAt: '2027-01-02' }] },
      { programRuns: [{ ...run, updatedAt: LATER }] },
    );

    expect(changes.programRuns).toEqual(NO_CHANGES);
  });

  it('completes a run whose last day has passed since the export', () => {
    const { changes } = planMerge(
      {},
      { programRuns: [buildProgramRun({ startDate: '2026-01-01' })] },
    );

    expect(changes.programRuns.addedRows).toMatchObject([{ status: 'completed' }]);
  });
});
