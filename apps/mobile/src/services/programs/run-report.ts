import type { LocalDate } from '@psolace/core/dates';
import {
  calculateRunResults,
  type DlqiCheckpoint,
  getDlqiSuggestion,
  getRunDlqiRange,
  type ProgramRun,
  type RunResults,
} from '@psolace/core/programs';
import { countDoses, type DoseCounts, type Treatment } from '@psolace/core/treatments';

import type { Database } from '@/db/database';
import { listDlqiResponses } from '@/db/repositories/dlqi';
import { listDoses } from '@/db/repositories/doses';
import { listEntries } from '@/db/repositories/entries';
import { findProgramRun } from '@/db/repositories/programs';
import { listTreatments } from '@/db/repositories/treatments';

import { refreshActiveRun } from './program-runs';

export interface RunReport {
  run: ProgramRun;
  results: RunResults;
  /** All treatments, whose starts and stops the chart marks. */
  treatments: Treatment[];
  dlqiSuggestion: DlqiCheckpoint | null;
  /** Null when the run has no treatment, or its treatment was deleted. */
  treatmentResults: { treatment: Treatment; doseCounts: DoseCounts } | null;
}

/** Returns null for an unknown `runId`. */
export async function loadRunReport(
  database: Database,
  runId: string,
  today: LocalDate,
): Promise<RunReport | null> {
  await refreshActiveRun(database, today);
  const run = await findProgramRun(database, runId);
  if (run === null) return null;

  const entries = await listEntries(database, run);
  const dlqiResponses = await listDlqiResponses(database, getRunDlqiRange(run));
  const responseDates = dlqiResponses.map((response) => response.date);
  const results = calculateRunResults(run, { entries, dlqiResponses }, today);
  const treatments = await listTreatments(database);
  const treatment = treatments.find(({ id }) => id === run.treatmentId) ?? null;

  return {
    run,
    results,
    treatments,
    dlqiSuggestion: getDlqiSuggestion(run, responseDates, today),
    treatmentResults: treatment && {
      treatment,
      doseCounts: countDoses(treatment, await listDoses(database, run), results.range, today),
    },
  };
}
