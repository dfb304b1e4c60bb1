import { type DateRange, isDateInRange, type LocalDate } from '../dates';
import type { Dose } from './dose';
import { listDoseSlots } from './dose-slots';
import type { Treatment } from './treatment';
import type { SlotIndex } from './treatment-fields';

/** A row of a dose list: a scheduled dose, a record, or both. */
export interface DoseItem {
  /** The record's date, or the due date while there is no record. */
  date: LocalDate;
  dueDate: LocalDate | null;
  slotIndex: SlotIndex;
  dose: Dose | null;
}

/** Returns the doses due in `range` and the other records dated in it, oldest first. */
export function listDoseItems(
  treatment: Treatment,
  doses: readonly Dose[],
  range: DateRange,
): DoseItem[] {
  const items: DoseItem[] = listDoseSlots(treatment, doses, range).map(
    ({ dueDate, slotIndex, dose }) => ({ date: dose?.date ?? dueDate, dueDate, slotIndex, dose }),
  );
  const listedDoses = new Set(items.map((item) => item.dose));
  for (const dose of doses) {
    const { treatmentId, date, dueDate, slotIndex } = dose;
    if (treatmentId === treatment.id && isDateInRange(date, range) && !listedDoses.has(dose)) {
      items.push({ date, dueDate, slotIndex, dose });
    }
  }
  return items.sort(
    (first, second) => Number(first.date > second.date) - Number(first.date < second.date),
  );
}

/** Returns a key that is unique within a treatment and survives recording the dose. */
export function getDoseItemKey({ dueDate, slotIndex, dose }: Omit<DoseItem, 'date'>): string {
  return `${dueDate ?? dose?.id}:${slotIndex}`;
}

/** Returns the item of a new dose that answers no scheduled one. */
export function createUnscheduledItem(date: LocalDate): DoseItem {
  return { date, dueDate: null, slotIndex: 0, dose: null };
}
