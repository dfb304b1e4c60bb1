import {
  addDays,
  countDaysBetween,
  type DateRange,
  getEarlierDate,
  type LocalDate,
} from '../dates';
import type { Dose } from './dose';
import { type DoseSlot, listDoseSlots } from './dose-slots';
import { findNextDueDate, findPreviousDueDate } from './due-dates';
import type { Treatment } from './treatment';
import { getScheduleRevision, getTreatmentEndDate } from './treatment-period';

export interface DoseSlotMatch {
  /** The unrecorded scheduled doses that the dose can count as, oldest first. */
  candidateSlots: DoseSlot[];
  /** The candidate on the nearest due date. Null when that date's doses are all recorded. */
  defaultSlot: DoseSlot | null;
}

function allowsOtherDate(treatment: Treatment, date: LocalDate): boolean {
  const { type } = getScheduleRevision(treatment, date).schedule;
  return type === 'weekly' || type === 'interval';
}

/** Returns the range from the last due date up to `date` to the first one from `date` on. */
export function getEnclosingDueRange(treatment: Treatment, date: LocalDate): DateRange {
  if (!allowsOtherDate(treatment, date)) return { startDate: date, endDate: date };
  return {
    startDate: findPreviousDueDate(treatment, addDays(date, 1)) ?? date,
    endDate: findNextDueDate(treatment, date) ?? date,
  };
}

/** Finds the scheduled doses that a dose taken on `date` can answer, early and late included. */
export function matchDoseSlots(
  treatment: Treatment,
  doses: readonly Dose[],
  date: LocalDate,
): DoseSlotMatch {
  const getDistance = (slot: DoseSlot): number => Math.abs(countDaysBetween(date, slot.dueDate));
  const slots = listDoseSlots(treatment, doses, getEnclosingDueRange(treatment, date));
  const minDistance = Math.min(...slots.map(getDistance));
  const candidateSlots = slots.filter((slot) => slot.dose === null);
  return {
    candidateSlots,
    defaultSlot: candidateSlots.find((slot) => getDistance(slot) === minDistance) ?? null,
  };
}

/** Returns the dates on which the dose of `dueDate`, or an unscheduled one, can have been taken. */
export function getDoseDateRange(
  treatment: Treatment,
  dueDate: LocalDate | null,
  today: LocalDate,
): DateRange {
  const { startDate } = treatment;
  const endDate = getEarlierDate(getTreatmentEndDate(treatment) ?? today, today);
  if (dueDate === null) return { startDate, endDate };
  if (!allowsOtherDate(treatment, dueDate)) return { startDate: dueDate, endDate: dueDate };

  const previousDueDate = findPreviousDueDate(treatment, dueDate);
  const nextDueDate = findNextDueDate(treatment, addDays(dueDate, 1));
  return {
    startDate: previousDueDate === null ? startDate : addDays(previousDueDate, 1),
    endDate: nextDueDate === null ? endDate : getEarlierDate(endDate, addDays(nextDueDate, -1)),
  };
}
