import { countDaysBetween, DAYS_PER_WEEK, getLaterDate, type LocalDate } from '../dates';
import { findNextDueDate, findPreviousDueDate } from './due-dates';
import type { Schedule } from './schedule';
import { getRemainingSchedule } from './schedule-change';
import type { TreatmentTimeline } from './treatment';
import { getLatestScheduleRevision, getScheduleRevision } from './treatment-period';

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
 * Returns the later of `lastTakenDate` and the last due date before `date`. A due date counts
 * without a record, because its dose may have been taken.
 */
export function findLastDoseDate(
  timeline: TreatmentTimeline,
  date: LocalDate,
  lastTakenDate: LocalDate | null,
): LocalDate | null {
  const dueDate = findPreviousDueDate(timeline, date);
  return dueDate === null ? lastTakenDate : getLaterDate(dueDate, lastTakenDate ?? dueDate);
}

/** Checks the next dose of the latest revision against the last dose from before that revision. */
export function findShortGap(
  timeline: TreatmentTimeline,
  lastDoseDate: LocalDate | null,
  today: LocalDate,
): ShortGap | null {
  // No gap is shorter than the one between daily doses.
  if (timeline.scheduleRevisions.at(-2)?.schedule.type === 'daily') return null;

  const { anchorDate, schedule } = getLatestScheduleRevision(timeline);
  const previousDate = findLastDoseDate(timeline, anchorDate, lastDoseDate);
  const dueDate = findNextDueDate(timeline, getLaterDate(anchorDate, today));
  if (previousDate === null || dueDate === null) return null;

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
