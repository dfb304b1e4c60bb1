import dayjs from 'dayjs';

/** A calendar date without a time zone, as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;

/** A wall-clock time without a time zone, as `HH:mm`. */
export type LocalTime = string;

const MILLISECONDS_PER_DAY = 86_400_000;
const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

export const DAYS_PER_WEEK = 7;

/** Returns the calendar date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return dayjs(instant).format(LOCAL_DATE_FORMAT);
}

export function toLocalTime(instant: Date): LocalTime {
  return dayjs(instant).format('HH:mm');
}

/** Returns the instant at which the device's clock shows `time` on `date`. */
export function toInstant(date: LocalDate, time: LocalTime): Date {
  return dayjs(`${date}T${time}`).toDate();
}

/**
 * Returns the number of days from 1970-01-01 to `date`. Day arithmetic uses these numbers because
 * it runs once per diary row, where dayjs is too slow without a JIT.
 */
export function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): LocalDate {
  return new Date(dayNumber * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return dayjs(date).add(monthCount, 'month').format(LOCAL_DATE_FORMAT);
}

/** Returns `endDate` minus `startDate` in days: negative when `endDate` is earlier. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

export function getEarlierDate(first: LocalDate, second: LocalDate): LocalDate {
  return first < second ? first : second;
}

export function getLaterDate(first: LocalDate, second: LocalDate): LocalDate {
  return first > second ? first : second;
}
