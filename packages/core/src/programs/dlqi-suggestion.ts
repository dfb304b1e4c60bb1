import { addDays, countDaysBetween, type LocalDate } from '../dates';
import { PROGRAM_DAY_COUNT, type ProgramRun } from './program-run';

export type DlqiCheckpoint = 'baseline' | 'midpoint' | 'final';

/** The DLQI covers 7 days, so a response from the 6 days before a checkpoint still applies. */
const LOOKBACK_DAY_COUNT = 6;
const DAY_COUNT_AFTER_COMPLETION = 14;

const CHECKPOINT_DAY_NUMBERS: Record<DlqiCheckpoint, number> = {
  baseline: 1,
  midpoint: 29,
  final: PROGRAM_DAY_COUNT,
};

/** Returns the earliest date on which a DLQI response satisfies `checkpoint`. */
export function getCheckpointOpeningDate(run: ProgramRun, checkpoint: DlqiCheckpoint): LocalDate {
  return addDays(run.startDate, CHECKPOINT_DAY_NUMBERS[checkpoint] - 1 - LOOKBACK_DAY_COUNT);
}

function getLatestCheckpoint(dayNumber: number): DlqiCheckpoint {
  if (dayNumber >= CHECKPOINT_DAY_NUMBERS.final) return 'final';
  return dayNumber >= CHECKPOINT_DAY_NUMBERS.midpoint ? 'midpoint' : 'baseline';
}

/** Returns the checkpoint to suggest. A suggestion stays until it is answered or replaced. */
export function getDlqiSuggestion(
  run: ProgramRun,
  latestResponseDate: LocalDate | null,
  today: LocalDate,
): DlqiCheckpoint | null {
  const dayNumber = countDaysBetween(run.startDate, today) + 1;
  if (run.status === 'ended' || dayNumber > PROGRAM_DAY_COUNT + DAY_COUNT_AFTER_COMPLETION) {
    return null;
  }

  const checkpoint = getLatestCheckpoint(dayNumber);
  const isSatisfied =
    latestResponseDate !== null && latestResponseDate >= getCheckpointOpeningDate(run, checkpoint);
  return isSatisfied ? null : checkpoint;
}
