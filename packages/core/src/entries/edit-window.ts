import { addDays, type DateRange, getEarlierDate, type LocalDate } from '../dates';

const DEFAULT_EDIT_WINDOW_DAYS = 30;

/** Returns the dates whose entry can be saved or deleted. */
export function getEditWindow(today: LocalDate, activeRunStartDate: LocalDate | null): DateRange {
  const startDate = activeRunStartDate ?? addDays(today, -DEFAULT_EDIT_WINDOW_DAYS);
  // After westward travel a run's start date can be later than today, which stays editable.
  return { startDate: getEarlierDate(startDate, today), endDate: today };
}
