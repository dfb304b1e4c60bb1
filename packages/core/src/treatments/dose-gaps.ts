import { addDays, countDaysBetween, DAYS_PER_WEEK, getLaterDate, type LocalDate } from '../dates';
import { findNextDueDate, findPreviousDueDate } from './due-dates';
import type { Schedule } from './schedule';
import { getRemainingSchedule } from './schedule-change';
import type { TreatmentTimeline } from './treatment';
import { getLatestScheduleRevision, getScheduleRevision } from './treatment-period';

/** One period of a medicine: its due dates, and the date of its last taken dose. */
export interface MedicinePeriod extends TreatmentTimeline {
  lastTakenDate: LocalDate | null;
}

/** Two consecutive doses that are closer together than the doses of their schedule. */
export interface ShortGap {
  previousDate: LocalDate;
  dueDate: LocalDate;
  dayCount: number;
}

/** Returns the smallest number of days between two due dates at the start of `schedule`. */
export function getMinGapDayCount(schedule: Schedule): number {
  switch (schedule.type) {
    case 'weekly':
      return Math.min(
        ...schedule.weekdays.flatMap((from) =>
          schedule.weekdays.map((to) => (to > from ? to - from : to - from + DAYS_PER_WEEK)),
        ),
      );
    case 'interval': {
      const [loadingWeek] = schedule.loadingWeeks;
      return loadingWeek === undefined ? schedule.intervalDayCount : loadingWeek * DAYS_PER_WEEK;
    }
    case 'daily':
      return 1;
    case 'asNeeded':
      return 0;
  }
}

/**
 * Returns the last dose before `date` in any of `periods`. A due date counts without a record,
 * because its dose may have been taken.
 */
export function findLastDoseDate(
  periods: readonly MedicinePeriod[],
  date: LocalDate,
): LocalDate | null {
  const doseDates = periods
    .flatMap((period) => [findPreviousDueDate(period, date), period.lastTakenDate])
    .filter((doseDate) => doseDate !== null);
  return doseDates.sort().at(-1) ?? null;
}

/**
 * Checks the next dose of the latest revision of `period` against the last dose from before that
 * revision, and against the doses of the same medicine in `otherPeriods`.
 */
export function findShortGap(
  period: MedicinePeriod,
  otherPeriods: readonly MedicinePeriod[],
  today: LocalDate,
): ShortGap | null {
  // No gap is shorter than the one between daily doses.
  if (period.scheduleRevisions.at(-2)?.schedule.type === 'daily') return null;

  const { anchorDate, schedule } = getLatestScheduleRevision(period);
  const dueDate = findNextDueDate(period, getLaterDate(anchorDate, today));
  if (dueDate === null) return null;

  const ownDate = findLastDoseDate([period], anchorDate);
  const otherDate = findLastDoseDate(otherPeriods, addDays(dueDate, 1));
  const previousDate =
    ownDate && otherDate ? getLaterDate(ownDate, otherDate) : (ownDate ?? otherDate);
  if (previousDate === null) return null;

  const dayCount = countDaysBetween(previousDate, dueDate);
  return dayCount < getMinGapDayCount(schedule) ? { previousDate, dueDate, dayCount } : null;
}

/** True when `takenDate` is under a week before `dueDate`, and closer than scheduled doses are. */
export function isRecentDose(
  timeline: TreatmentTimeline,
  takenDate: LocalDate,
  dueDate: LocalDate,
): boolean {
  const schedule = getRemainingSchedule(getScheduleRevision(timeline, dueDate), takenDate);
  const minDayCount = Math.min(DAYS_PER_WEEK, getMinGapDayCount(schedule));
  return countDaysBetween(takenDate, dueDate) < minDayCount;
}
