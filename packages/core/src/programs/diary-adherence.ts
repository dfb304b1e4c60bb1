import { countDaysInRange, isDateInRange, type LocalDate } from '../dates';
import type { ProgramRun } from './program-run';
import { getElapsedRange } from './run-calendar';

/** How many of a run's days have an entry. It says nothing about medicine taken. */
export interface DiaryAdherence {
  loggedDayCount: number;
  elapsedDayCount: number;
  /** Rounded to an integer. */
  percent: number;
}

/** `entryDates` must be unique. Dates outside the run are ignored. */
export function calculateDiaryAdherence(
  run: ProgramRun,
  entryDates: readonly LocalDate[],
  today: LocalDate,
): DiaryAdherence {
  const elapsedRange = getElapsedRange(run, today);
  const elapsedDayCount = countDaysInRange(elapsedRange);
  const loggedDayCount = entryDates.filter((date) => isDateInRange(date, elapsedRange)).length;
  return {
    loggedDayCount,
    elapsedDayCount,
    percent: Math.round((100 * loggedDayCount) / elapsedDayCount),
  };
}
