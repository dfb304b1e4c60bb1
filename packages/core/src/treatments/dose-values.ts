import { getEarlierDate, toLocalDate, toLocalTime } from '../dates';
import type { DoseValues } from './dose';
import type { DoseItem } from './dose-items';

/** What the user says about a dose. Omitted fields keep the item's values. */
export type DoseAnswer = Pick<DoseValues, 'status'> &
  Partial<Pick<DoseValues, 'date' | 'injectionSite'>>;

/** Returns the record that stores `answer`, given at the instant `now`, for `item`. */
export function createDoseValues(
  treatmentId: string,
  item: DoseItem,
  { status, date = item.date, injectionSite = item.dose?.injectionSite ?? null }: DoseAnswer,
  now: Date,
): DoseValues {
  const { dueDate, slotIndex, dose } = item;
  const slotValues = { treatmentId, dueDate, slotIndex, status };
  const today = toLocalDate(now);
  if (status === 'skipped') {
    const skipDate = getEarlierDate(dueDate ?? date, today);
    return { ...slotValues, date: skipDate, time: null, injectionSite: null };
  }
  const currentTime = date === today ? toLocalTime(now) : null;
  const time = dose?.status === 'taken' && dose.date === date ? dose.time : currentTime;
  return { ...slotValues, date, time, injectionSite };
}
