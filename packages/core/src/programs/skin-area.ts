import { isDateInRange, type LocalDate } from '../dates';
import type { DailyEntry } from '../entries';
import type { ProgramRun } from './program-run';
import { getWeekNumber, getWeekRange } from './run-calendar';

/** "My psoriasis" asks for the affected area until another day of that program week has it. */
export function isSkinAreaDue(
  run: ProgramRun,
  date: LocalDate,
  entries: readonly DailyEntry[],
): boolean {
  if (run.type !== 'my_psoriasis' || !isDateInRange(date, run)) return false;

  const weekRange = getWeekRange(run, getWeekNumber(run, date));
  return !entries.some(
    (entry) =>
      entry.date !== date && isDateInRange(entry.date, weekRange) && entry.handprints !== null,
  );
}
