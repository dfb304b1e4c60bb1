import { type DateRange, isDateInRange, type LocalDate, toDayNumber } from '../dates';
import type { Dose } from './dose';
import { getSlotKey, indexDosesBySlot } from './dose-slots';
import { iterateDueDays } from './due-dates';
import type { Treatment } from './treatment';

export type CountedDose = Pick<Dose, 'treatmentId' | 'dueDate' | 'slotIndex' | 'status' | 'date'>;

export interface DoseCounts {
  /** `takenCount` + `skippedCount` + `notRecordedCount`. */
  scheduledCount: number;
  takenCount: number;
  skippedCount: number;
  notRecordedCount: number;
  /** Doses taken as needed or outside the schedule. Not part of `takenCount`. */
  unscheduledCount: number;
}

function countUnrecordedDoses(
  treatment: Treatment,
  doses: readonly CountedDose[],
  range: DateRange,
  today: LocalDate,
): number {
  const dosesBySlot = indexDosesBySlot(treatment.id, doses);
  const lastDay = Math.min(toDayNumber(range.endDate), toDayNumber(today) - 1);
  let unrecordedCount = 0;
  for (const { dayNumber, slotIndexes } of iterateDueDays(treatment, range.startDate)) {
    if (dayNumber > lastDay) break;
    for (const slotIndex of slotIndexes) {
      if (!dosesBySlot.has(getSlotKey(dayNumber, slotIndex))) unrecordedCount += 1;
    }
  }
  return unrecordedCount;
}

/**
 * Counts a record on its `date` and an unrecorded dose on its due date, once that date is over.
 * `doses` must hold every record whose `date` or `dueDate` is in `range`, and may hold others.
 */
export function countDoses(
  treatment: Treatment,
  doses: readonly CountedDose[],
  range: DateRange,
  today: LocalDate,
): DoseCounts {
  const recordCounts = { taken: 0, skipped: 0, unscheduled: 0 };
  for (const dose of doses) {
    if (dose.treatmentId === treatment.id && isDateInRange(dose.date, range)) {
      recordCounts[dose.dueDate === null ? 'unscheduled' : dose.status] += 1;
    }
  }
  const notRecordedCount = countUnrecordedDoses(treatment, doses, range, today);
  return {
    scheduledCount: recordCounts.taken + recordCounts.skipped + notRecordedCount,
    takenCount: recordCounts.taken,
    skippedCount: recordCounts.skipped,
    notRecordedCount,
    unscheduledCount: recordCounts.unscheduled,
  };
}
