import { getLaterDate, type LocalDate } from '../dates';
import type { Treatment } from './treatment';

/** True while moving the schedule would detach no record and reorder no revision. */
function isScheduleMovable(treatment: Treatment, hasDoses: boolean): boolean {
  return !hasDoses && treatment.scheduleRevisions.length === 1;
}

/** Returns the latest date to which the start can be corrected, if there is a limit. */
export function getMaxStartDate(treatment: Treatment, hasDoses: boolean): LocalDate | undefined {
  if (!isScheduleMovable(treatment, hasDoses)) return treatment.scheduleRevisions[0].effectiveDate;
  return treatment.stopDate ?? undefined;
}

/** Corrects the start date. The schedule follows it only until the treatment has a history. */
export function changeStartDate(
  treatment: Treatment,
  startDate: LocalDate,
  hasDoses: boolean,
): Pick<Treatment, 'startDate' | 'scheduleRevisions'> {
  const { scheduleRevisions } = treatment;
  if (startDate === treatment.startDate || !isScheduleMovable(treatment, hasDoses)) {
    return { startDate, scheduleRevisions };
  }

  const [revision] = scheduleRevisions;
  const anchorDate =
    revision.anchorDate === treatment.startDate
      ? startDate
      : getLaterDate(revision.anchorDate, startDate);
  return { startDate, scheduleRevisions: [{ ...revision, effectiveDate: startDate, anchorDate }] };
}
