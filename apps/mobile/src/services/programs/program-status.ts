import type { LocalDate } from '@psolace/core/dates';
import {
  calculateDiaryAdherence,
  type DiaryAdherence,
  type DlqiCheckpoint,
  getDlqiSuggestion,
  getFollowUpEndDate,
  getRunDlqiRange,
  getRunProgress,
  type ProgramRun,
} from '@psolace/core/programs';

import type { Database } from '@/db/database';
import { listDlqiResponses } from '@/db/repositories/dlqi';
import {
  findLatestProgramRun,
  listProgramRuns,
  listRunEntryDates,
} from '@/db/repositories/programs';

import { refreshActiveRun } from './program-runs';
import { loadProgramWeek, type ProgramWeek } from './program-week';

export interface RunWithAdherence {
  run: ProgramRun;
  adherence: DiaryAdherence;
}

export interface CurrentProgram {
  run: ProgramRun;
  /** Null while the run is active, when Today does not show it. */
  finalAdherence: DiaryAdherence | null;
  dlqiSuggestion: DlqiCheckpoint | null;
}

export interface ProgramList {
  active: (RunWithAdherence & { week: ProgramWeek }) | null;
  /** Newest first. */
  past: RunWithAdherence[];
}

async function loadAdherence(
  database: Database,
  run: ProgramRun,
  today: LocalDate,
): Promise<DiaryAdherence> {
  const entryDates = await listRunEntryDates(database, run);
  return calculateDiaryAdherence(run, entryDates, today);
}

/** Returns the active run, or one that was completed in the last 14 days. */
export async function loadCurrentProgram(
  database: Database,
  today: LocalDate,
): Promise<CurrentProgram | null> {
  const run = (await refreshActiveRun(database, today)) ?? (await findLatestProgramRun(database));
  if (run === null || run.status === 'ended' || today > getFollowUpEndDate(run)) return null;

  const responses = await listDlqiResponses(database, getRunDlqiRange(run));
  const responseDates = responses.map((response) => response.date);
  return {
    run,
    finalAdherence: run.status === 'active' ? null : await loadAdherence(database, run, today),
    dlqiSuggestion: getDlqiSuggestion(run, responseDates, today),
  };
}

export async function loadProgramList(database: Database, today: LocalDate): Promise<ProgramList> {
  const activeRun = await refreshActiveRun(database, today);
  const pastRuns = (await listProgramRuns(database)).filter((run) => run.status !== 'active');
  return {
    active: activeRun && {
      run: activeRun,
      adherence: await loadAdherence(database, activeRun, today),
      week: await loadProgramWeek(database, activeRun, getRunProgress(activeRun, today).weekNumber),
    },
    past: await Promise.all(
      pastRuns.map(async (run) => ({ run, adherence: await loadAdherence(database, run, today) })),
    ),
  };
}
