import { addDays, type DateRange, type LocalDate } from '../dates';
import { PROGRAM_DAY_COUNT } from './program';
import type { ProgramRun } from './program-run';

export type DlqiCheckpoint = 'baseline' | 'midpoint' | 'final';

/** The DLQI covers 7 days, so a response from the 6 days before a checkpoint still applies. */
const LOOKBACK_DAY_COUNT = 6;
const FOLLOW_UP_DAY_COUNT = 14;

const CHECKPOINT_DAY_NUMBERS: Record<DlqiCheckpoint, number> = {
  baseline: 1,
  midpoint: 29,
  final: PROGRAM_DAY_COUNT,
};

function getCheckpointDate(run: ProgramRun, checkpoint: DlqiCheckpoint): LocalDate {
  return addDays(run.startDate, CHECKPOINT_DAY_NUMBERS[checkpoint] - 1);
}

function getLatestCheckpoint(run: ProgramRun, date: LocalDate): DlqiCheckpoint {
  if (date >= getCheckpointDate(run, 'final')) return 'final';
  return date >= getCheckpointDate(run, 'midpoint') ? 'midpoint' : 'baseline';
}

/** Returns the dates on which a response satisfies the latest checkpoint as of `date`. */
export function getCheckpointRange(run: ProgramRun, date: LocalDate): DateRange {
  const checkpointDate = getCheckpointDate(run, getLatestCheckpoint(run, date));
  return { startDate: addDays(checkpointDate, -LOOKBACK_DAY_COUNT), endDate: date };
}

/** Returns the last date on which a run that was not ended early appears on Today. */
export function getFollowUpEndDate(run: ProgramRun): LocalDate {
  return addDays(run.endDate, FOLLOW_UP_DAY_COUNT);
}

/** Returns the dates on which a response belongs to the results of `run`. */
export function getRunDlqiRange(run: ProgramRun): DateRange {
  return {
    startDate: addDays(run.startDate, -LOOKBACK_DAY_COUNT),
    endDate: run.endedAt ?? getFollowUpEndDate(run),
  };
}

/** Returns the checkpoint to suggest. It stays until it is satisfied or the next one is reached. */
export function getDlqiSuggestion(
  run: ProgramRun,
  responseDates: readonly LocalDate[],
  today: LocalDate,
): DlqiCheckpoint | null {
  if (run.status === 'ended' || today > getFollowUpEndDate(run)) return null;
  const { startDate } = getCheckpointRange(run, today);
  return responseDates.some((date) => date >= startDate) ? null : getLatestCheckpoint(run, today);
}
