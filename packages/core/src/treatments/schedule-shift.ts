import { addDays, countDaysBetween, type LocalDate } from '../dates';
import type { Dose } from './dose';
import { findNextDueDate } from './due-dates';
import type { ScheduleRevision } from './schedule';
import { getRemainingSchedule } from './schedule-change';
import type { Treatment } from './treatment';
import { getLatestScheduleRevision } from './treatment-period';

export interface ScheduleShift {
  delayDayCount: number;
  /** The next due date if later dates stay. If they move, it is `revision.anchorDate`. */
  unshiftedDueDate: LocalDate;
  revision: ScheduleRevision;
}

/**
 * Returns the revision that moves later dates by the delay of `dose`. Null unless `dose` is a late
 * interval dose, or when the move would change a past date or one with a record in `doses`.
 */
export function findScheduleShift(
  treatment: Treatment,
  dose: Pick<Dose, 'date' | 'dueDate'>,
  doses: readonly Dose[],
  today: LocalDate,
): ScheduleShift | null {
  const { dueDate } = dose;
  const revision = getLatestScheduleRevision(treatment);
  if (revision.schedule.type !== 'interval' || dueDate === null) return null;
  if (dueDate < revision.effectiveDate || dose.date <= dueDate) return null;

  const unshiftedDueDate = findNextDueDate(treatment, addDays(dueDate, 1));
  const hasLaterRecord = doses.some(
    (record) => record.treatmentId === treatment.id && (record.dueDate ?? dueDate) > dueDate,
  );
  if (unshiftedDueDate === null || unshiftedDueDate < today || hasLaterRecord) return null;

  const delayDayCount = countDaysBetween(dueDate, dose.date);
  return {
    delayDayCount,
    unshiftedDueDate,
    revision: {
      effectiveDate: today,
      anchorDate: addDays(unshiftedDueDate, delayDayCount),
      schedule: getRemainingSchedule(revision, unshiftedDueDate),
    },
  };
}
