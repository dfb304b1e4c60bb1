import {
  addDays,
  addMonths,
  type DateRange,
  DAYS_PER_WEEK,
  getWeekday,
  listDatesInRange,
  type LocalDate,
} from '../dates';
import type { SymptomEntry } from '../statistics';

const MONTH_COUNTS = { month: 1, year: 12 };

export type CalendarUnit = keyof typeof MONTH_COUNTS;

export interface CalendarDay {
  date: LocalDate;
  entry: SymptomEntry | null;
  rowIndex: number;
  columnIndex: number;
}

/** Returns the month or the year that contains `date`. */
export function getCalendarRange(date: LocalDate, unit: CalendarUnit): DateRange {
  const startDate = unit === 'month' ? `${date.slice(0, 7)}-01` : `${date.slice(0, 4)}-01-01`;
  return { startDate, endDate: addDays(addMonths(startDate, MONTH_COUNTS[unit]), -1) };
}

export function listMonthsOfYear(date: LocalDate): DateRange[] {
  const { startDate } = getCalendarRange(date, 'year');
  return Array.from({ length: MONTH_COUNTS.year }, (_, monthIndex) =>
    getCalendarRange(addMonths(startDate, monthIndex), 'month'),
  );
}

/** Lays `month` out in rows of one week that start on `firstWeekday` (0 for Sunday). */
export function listCalendarDays(
  month: DateRange,
  entries: readonly SymptomEntry[],
  firstWeekday: number,
): CalendarDay[] {
  const entriesByDate = new Map(entries.map((entry) => [entry.date, entry]));
  const offset = (getWeekday(month.startDate) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return listDatesInRange(month).map((date, dayIndex) => ({
    date,
    entry: entriesByDate.get(date) ?? null,
    rowIndex: Math.floor((offset + dayIndex) / DAYS_PER_WEEK),
    columnIndex: (offset + dayIndex) % DAYS_PER_WEEK,
  }));
}
