import { addDays, countDaysBetween, type LocalDate } from './local-date';

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** Returns the range of `dayCount` days that ends on `endDate`. */
export function getTrailingRange(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

export function countDaysInRange({ startDate, endDate }: DateRange): number {
  return Math.max(0, countDaysBetween(startDate, endDate) + 1);
}

export function isDateInRange(date: LocalDate, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}

export function listDatesInRange(range: DateRange): LocalDate[] {
  return Array.from({ length: countDaysInRange(range) }, (_, index) =>
    addDays(range.startDate, index),
  );
}
