import { addDays } from '@psolace/core/dates';
import type { ProgramRun, WeekNumber } from '@psolace/core/programs';
import { getTreatmentStatus, type Treatment } from '@psolace/core/treatments';
import type { UseQueryResult } from '@tanstack/react-query';

import { findEntry } from '@/db/repositories/entries';
import { findProgramRun } from '@/db/repositories/programs';
import { listTreatments } from '@/db/repositories/treatments';
import { useDiaryQuery } from '@/hooks/use-diary-query';
import { useToday } from '@/hooks/use-today';
import { refreshActiveRun } from '@/services/programs/program-runs';
import {
  type CurrentProgram,
  loadCurrentProgram,
  loadProgramList,
  type ProgramList,
} from '@/services/programs/program-status';
import { loadProgramWeek, type ProgramWeek } from '@/services/programs/program-week';
import { loadRunReport, type RunReport } from '@/services/programs/run-report';

interface StartConditions {
  activeRun: ProgramRun | null;
  isYesterdayLogged: boolean;
  /** The current and planned treatments, most recently saved first. */
  treatments: Treatment[];
}

export function useCurrentProgram(): UseQueryResult<CurrentProgram | null> {
  const today = useToday();
  return useDiaryQuery(['currentProgram', today], (database) =>
    loadCurrentProgram(database, today),
  );
}

export function useProgramList(): UseQueryResult<ProgramList> {
  const today = useToday();
  return useDiaryQuery(['programList', today], (database) => loadProgramList(database, today));
}

/** The data is null for an unknown `runId`. */
export function useRunReport(runId: string): UseQueryResult<RunReport | null> {
  const today = useToday();
  return useDiaryQuery(['runReport', runId, today], (database) =>
    loadRunReport(database, runId, today),
  );
}

/** The data is null for an unknown `runId`. */
export function useProgramWeek(
  runId: string,
  weekNumber: WeekNumber,
): UseQueryResult<ProgramWeek | null> {
  return useDiaryQuery(['programWeek', runId, weekNumber], async (database) => {
    const run = await findProgramRun(database, runId);
    return run && loadProgramWeek(database, run, weekNumber);
  });
}

export function useStartConditions(): UseQueryResult<StartConditions> {
  const today = useToday();
  return useDiaryQuery(['programStart', today], async (database) => ({
    activeRun: await refreshActiveRun(database, today),
    isYesterdayLogged: (await findEntry(database, addDays(today, -1))) !== null,
    treatments: (await listTreatments(database))
      .filter((treatment) => ['current', 'planned'].includes(getTreatmentStatus(treatment, today)))
      .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt)),
  }));
}
