import { addDays, getLaterDate, type LocalDate } from '../dates';
import type { Dose } from './dose';
import { findLastDoseDate, getMinGapDayCount } from './dose-gaps';
import type { AnchoredSchedule } from './schedule';
import { getRemainingSchedule } from './schedule-change';
import type { Treatment } from './treatment';
import { getScheduleRevision, getTreatmentEndDate } from './treatment-period';

/**
 * Returns the initial values of "Start again". The schedule resumes a full gap after the last dose
 * at the earliest, without the loading doses that are over. A fixed course is repeated whole.
 */
export function getDefaultRestart(
  treatment: Treatment,
  lastTakenDose: Dose | null,
  today: LocalDate,
): AnchoredSchedule {
  const revision = getScheduleRevision(treatment, treatment.stopDate ?? today);
  // A dose taken early counts from its due date.
  const lastTakenDate =
    lastTakenDose && getLaterDate(lastTakenDose.date, lastTakenDose.dueDate ?? lastTakenDose.date);
  const lastDoseDate = findLastDoseDate([{ ...treatment, lastTakenDate }], today);
  if (lastDoseDate === null) return { anchorDate: today, schedule: revision.schedule };

  const gapDayCount = getMinGapDayCount(getRemainingSchedule(revision, lastDoseDate));
  const resumeDate = addDays(lastDoseDate, gapDayCount);
  const isDaily = revision.schedule.type === 'daily';
  return {
    anchorDate: getLaterDate(today, resumeDate),
    schedule: isDaily ? revision.schedule : getRemainingSchedule(revision, resumeDate),
  };
}

/** A medicine is identified by its name, in any letter case. */
export function isSameMedicine(first: { name: string }, second: { name: string }): boolean {
  return first.name.trim().toLowerCase() === second.name.trim().toLowerCase();
}

/** Returns the last of `treatments` that has the name of the ended `treatment` and outlasts it. */
export function findSuccessor(
  treatment: Treatment,
  treatments: readonly Treatment[],
): Treatment | null {
  const endDate = getTreatmentEndDate(treatment);
  if (endDate === null) return null;
  const successor = treatments.findLast((other) => {
    const otherEndDate = getTreatmentEndDate(other);
    return isSameMedicine(other, treatment) && (otherEndDate === null || otherEndDate > endDate);
  });
  return successor ?? null;
}
