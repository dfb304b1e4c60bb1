import {
  addDays,
  countDaysInRange,
  type DateRange,
  DAYS_PER_WEEK,
  getEarlierDate,
  getLaterDate,
  type LocalDate,
} from '../dates';
import type { WeekNumber } from './program';
import type { ProgramRun } from './program-run';

interface RunProgress {
  /** 1 to 56. */
  dayNumber: number;
  weekNumber: WeekNumber;
}

/** Returns the status that `run` must have on `today`. A completed or ended run never reopens. */
export function getRunStatus(run: ProgramRun, today: LocalDate): ProgramRun['status'] {
  return run.status === 'active' && today > run.endDate ? 'completed' : run.status;
}

/**
 * Returns the days of `run` so far. It holds at least day 1, and all days of a past run, even when
 * travel or a clock change moves `today` backwards.
 */
export function getElapsedRange(run: ProgramRun, today: LocalDate): DateRange {
  const endDate =
    run.status === 'active'
      ? getLaterDate(run.startDate, getEarlierDate(today, run.endDate))
      : (run.endedAt ?? run.endDate);
  return { startDate: run.startDate, endDate };
}

/** `date` must be one of the run's days. */
export function getWeekNumber({ startDate }: ProgramRun, date: LocalDate): WeekNumber {
  return Math.ceil(countDaysInRange({ startDate, endDate: date }) / DAYS_PER_WEEK) as WeekNumber;
}

export function getRunProgress(run: ProgramRun, today: LocalDate): RunProgress {
  const range = getElapsedRange(run, today);
  return { dayNumber: countDaysInRange(range), weekNumber: getWeekNumber(run, range.endDate) };
}

export function getWeekRange(run: ProgramRun, weekNumber: WeekNumber): DateRange {
  const startDate = addDays(run.startDate, (weekNumber - 1) * DAYS_PER_WEEK);
  return { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
}
