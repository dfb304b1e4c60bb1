import { addDays, countDaysBetween, DAYS_PER_WEEK, getLaterDate, type LocalDate } from '../dates';
import type { Dose } from './dose';
import { findNextDueDate, findPreviousDueDate } from './due-dates';
import type { AnchoredSchedule, Schedule, ScheduleRevision } from './schedule';
import { toScheduleDraft } from './schedule-draft';
import type { Treatment } from './treatment';
import {
  getLatestScheduleRevision,
  getScheduleRevision,
  getTreatmentEndDate,
} from './treatment-period';

/** Returns the first date that a new schedule can apply to: not past, and after every record. */
export function getEarliestChangeDate(
  treatment: Treatment,
  doses: readonly Dose[],
  today: LocalDate,
): LocalDate {
  const lastFixedDate = doses.reduce(
    (latestDate, { date, dueDate }) =>
      getLaterDate(latestDate, getLaterDate(date, dueDate ?? date)),
    addDays(today, -1),
  );
  return getLaterDate(treatment.startDate, addDays(lastFixedDate, 1));
}

/** Returns the schedule that continues `revision` when it is anchored on `dueDate`. */
export function getRemainingSchedule(
  { anchorDate, schedule }: ScheduleRevision,
  dueDate: LocalDate,
): Schedule {
  const elapsedDayCount = Math.max(0, countDaysBetween(anchorDate, dueDate));
  const elapsedWeekCount = Math.floor(elapsedDayCount / DAYS_PER_WEEK);

  if (schedule.type === 'daily' && schedule.courseDayCount !== null) {
    return { ...schedule, courseDayCount: Math.max(1, schedule.courseDayCount - elapsedDayCount) };
  }
  if (schedule.type === 'weekly' && schedule.laterPhase !== null) {
    const afterWeekCount = schedule.laterPhase.afterWeekCount - elapsedWeekCount;
    return afterWeekCount > 0
      ? { ...schedule, laterPhase: { ...schedule.laterPhase, afterWeekCount } }
      : { ...schedule, weekdays: schedule.laterPhase.weekdays, laterPhase: null };
  }
  if (schedule.type === 'interval') {
    const loadingWeeks = schedule.loadingWeeks.map((week) => week - elapsedWeekCount);
    return { ...schedule, loadingWeeks: loadingWeeks.filter((week) => week > 0) };
  }
  return schedule;
}

/**
 * Returns the initial values of a schedule change. It is anchored on the next due date: from an
 * earlier date, a new weekday could make a weekly medicine due on two consecutive days.
 */
export function getDefaultScheduleChange(
  treatment: Treatment,
  earliestChangeDate: LocalDate,
): AnchoredSchedule {
  const hasEarlierDose = findPreviousDueDate(treatment, earliestChangeDate) !== null;
  const nextDueDate = findNextDueDate(treatment, earliestChangeDate) ?? earliestChangeDate;
  const revision = getScheduleRevision(treatment, nextDueDate);
  const anchorDate = hasEarlierDose
    ? nextDueDate
    : getLaterDate(earliestChangeDate, revision.anchorDate);
  return { anchorDate, schedule: getRemainingSchedule(revision, anchorDate) };
}

/** Appends `revision`, and drops the revisions that would not have applied before it. */
export function appendScheduleRevision(
  revisions: Treatment['scheduleRevisions'],
  revision: ScheduleRevision,
): Treatment['scheduleRevisions'] {
  const [firstRevision, ...laterRevisions] = revisions.filter(
    ({ effectiveDate }) => effectiveDate < revision.effectiveDate,
  );
  return firstRevision ? [firstRevision, ...laterRevisions, revision] : [revision];
}

function isCurrentSchedule(
  treatment: Treatment,
  { anchorDate, schedule }: AnchoredSchedule,
  earliestChangeDate: LocalDate,
): boolean {
  const current = getDefaultScheduleChange(treatment, earliestChangeDate);
  return (
    anchorDate === current.anchorDate &&
    anchorDate >= getLatestScheduleRevision(treatment).effectiveDate &&
    anchorDate <= (getTreatmentEndDate(treatment) ?? anchorDate) &&
    JSON.stringify(toScheduleDraft(schedule)) === JSON.stringify(toScheduleDraft(current.schedule))
  );
}

/**
 * Returns the revisions after `change`: the same array when it changes nothing. An interval's
 * `anchorDate` is its next dose, so the old schedule ends at once. Before any other schedule, the
 * old one continues until `anchorDate`.
 */
export function applyScheduleChange(
  treatment: Treatment,
  change: AnchoredSchedule,
  earliestChangeDate: LocalDate,
): Treatment['scheduleRevisions'] {
  const { scheduleRevisions } = treatment;
  if (isCurrentSchedule(treatment, change, earliestChangeDate)) return scheduleRevisions;

  const { anchorDate, schedule } = change;
  const effectiveDate = schedule.type === 'interval' ? earliestChangeDate : anchorDate;
  return appendScheduleRevision(scheduleRevisions, { effectiveDate, anchorDate, schedule });
}
