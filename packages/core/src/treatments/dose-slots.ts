import {
  type DateRange,
  fromDayNumber,
  type LocalDate,
  type LocalTime,
  toDayNumber,
} from '../dates';
import type { Dose } from './dose';
import { iterateDueDays, listNextDueDates } from './due-dates';
import type { Treatment } from './treatment';
import { MAX_DOSES_PER_DAY, type SlotIndex } from './treatment-fields';

/** Today's dose and one taken early can both be recorded, which leaves the third due date. */
const LOOKAHEAD_DUE_DATE_COUNT = 3;

/** One scheduled dose, with its record if it has one. */
export interface DoseSlot {
  treatmentId: string;
  dueDate: LocalDate;
  dueTime: LocalTime;
  slotIndex: SlotIndex;
  dose: Dose | null;
}

export function getSlotKey(dayNumber: number, slotIndex: SlotIndex): number {
  return dayNumber * MAX_DOSES_PER_DAY + slotIndex;
}

export function indexDosesBySlot<Row extends Pick<Dose, 'treatmentId' | 'dueDate' | 'slotIndex'>>(
  treatmentId: string,
  doses: readonly Row[],
): Map<number, Row> {
  const dosesBySlot = new Map<number, Row>();
  for (const dose of doses) {
    if (dose.treatmentId === treatmentId && dose.dueDate !== null) {
      dosesBySlot.set(getSlotKey(toDayNumber(dose.dueDate), dose.slotIndex), dose);
    }
  }
  return dosesBySlot;
}

/** Returns the scheduled doses in `range`, oldest first. `doses` may hold other treatments' too. */
export function listDoseSlots(
  treatment: Treatment,
  doses: readonly Dose[],
  range: DateRange,
): DoseSlot[] {
  const dosesBySlot = indexDosesBySlot(treatment.id, doses);
  const lastDay = toDayNumber(range.endDate);
  const slots: DoseSlot[] = [];
  for (const { dayNumber, slotIndexes } of iterateDueDays(treatment, range.startDate)) {
    if (dayNumber > lastDay) break;
    const dueDate = fromDayNumber(dayNumber);
    for (const slotIndex of slotIndexes) {
      slots.push({
        treatmentId: treatment.id,
        dueDate,
        dueTime: treatment.doseTimes[slotIndex],
        slotIndex,
        dose: dosesBySlot.get(getSlotKey(dayNumber, slotIndex)) ?? null,
      });
    }
  }
  return slots;
}

/** Returns the unrecorded doses of the next `dueDateCount` due dates, `today` included. */
export function listUpcomingDoses(
  treatment: Treatment,
  doses: readonly Dose[],
  today: LocalDate,
  dueDateCount: number,
): DoseSlot[] {
  const endDate = listNextDueDates(treatment, today, dueDateCount).at(-1);
  if (endDate === undefined) return [];
  return listDoseSlots(treatment, doses, { startDate: today, endDate }).filter(
    (slot) => slot.dose === null,
  );
}

export function findNextUnrecordedDate(
  treatment: Treatment,
  doses: readonly Dose[],
  today: LocalDate,
): LocalDate | null {
  return listUpcomingDoses(treatment, doses, today, LOOKAHEAD_DUE_DATE_COUNT)[0]?.dueDate ?? null;
}
