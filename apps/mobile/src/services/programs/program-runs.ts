import type { LocalDate } from '@psolace/core/dates';
import {
  getElapsedRange,
  getRunStatus,
  type ProgramRun,
  type ProgramType,
  WEEK_NUMBERS,
  type WeekNumber,
} from '@psolace/core/programs';
import type { Treatment } from '@psolace/core/treatments';

import type { Database } from '@/db/database';
import {
  closeProgramRun,
  findActiveProgramRun,
  findProgramRun,
  insertProgramRun,
  updateReadGuideWeeks,
} from '@/db/repositories/programs';

/** Completes a run whose end date has passed, and returns the run that is still active. */
export async function refreshActiveRun(
  database: Database,
  today: LocalDate,
): Promise<ProgramRun | null> {
  const run = await findActiveProgramRun(database);
  if (run === null || getRunStatus(run, today) === 'active') return run;
  await closeProgramRun(database, run.id, { status: 'completed' });
  return null;
}

/** Rejects while another run is active, and for `my_treatment` without a `treatment`. */
export async function startProgram(
  database: Database,
  { type, treatment }: { type: ProgramType; treatment?: Treatment },
  today: LocalDate,
): Promise<void> {
  await refreshActiveRun(database, today);
  await insertProgramRun(database, {
    type,
    startDate: today,
    treatmentId: treatment?.id ?? null,
    treatmentName: treatment?.name ?? null,
  });
}

export async function endActiveRun(database: Database, today: LocalDate): Promise<void> {
  const run = await refreshActiveRun(database, today);
  if (run === null) return;
  const endedAt = getElapsedRange(run, today).endDate;
  await closeProgramRun(database, run.id, { status: 'ended', endedAt });
}

export async function markGuideRead(
  database: Database,
  runId: string,
  weekNumber: WeekNumber,
): Promise<void> {
  await database.transaction(async (transaction) => {
    const run = await findProgramRun(transaction, runId);
    const readGuideWeeks = WEEK_NUMBERS.filter(
      (week) => week === weekNumber || run?.readGuideWeeks.includes(week),
    );
    await updateReadGuideWeeks(transaction, runId, readGuideWeeks);
  });
}
