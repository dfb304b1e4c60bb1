import { type DateRange, type LocalDate, type LocalTime, toInstant } from '@psolace/core/dates';

const DATE_STYLES = {
  /** 9 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 9 Jan 2027 */
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Sat 9 Jan */
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Saturday 9 January */
  longDay: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Saturday 9 January 2027 */
  longDayYear: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** January 2027 */
  longMonthYear: { month: 'long', year: 'numeric' },
  /** Jan 2027 */
  monthYear: { month: 'short', year: 'numeric' },
  month: { month: 'short' },
  narrowWeekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const TIME_STYLE: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };

/** A date without a daylight-saving change, on which every clock time exists. */
const CLOCK_REFERENCE_DATE = '2001-01-15';

// Constructing a formatter costs far more than using one.
const dateFormatters = new Map<Intl.DateTimeFormatOptions, Intl.DateTimeFormat>();
const numberFormatter = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });
const scoreFormatter = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

// Local dates and times have no time zone, so they are both parsed and formatted as UTC.
function formatAsUtc(isoText: string, options: Intl.DateTimeFormatOptions): string {
  const formatter =
    dateFormatters.get(options) ??
    new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
  dateFormatters.set(options, formatter);
  return formatter.format(new Date(isoText));
}

export function formatDate(date: LocalDate, style: keyof typeof DATE_STYLES): string {
  return formatAsUtc(date, DATE_STYLES[style]);
}

/** Formats `date` with its year only when that is not the year of `today`. */
export function formatDay(
  date: LocalDate,
  today: LocalDate,
  style: 'dayMonth' | 'longDay' = 'dayMonth',
): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? style : `${style}Year`);
}

/** The spaces inside each date are non-breaking, so the text wraps only between the two. */
export function formatDateRange(
  { startDate, endDate }: DateRange,
  style: keyof typeof DATE_STYLES = 'dayMonthYear',
): string {
  if (startDate === endDate) return formatDate(startDate, style);
  return [startDate, endDate]
    .map((date) => formatDate(date, style).replaceAll(' ', '\u00A0'))
    .join(' – ');
}

export function formatTime(time: LocalTime): string {
  return formatAsUtc(`${CLOCK_REFERENCE_DATE}T${time}:00Z`, TIME_STYLE);
}

/** Returns an instant at which the device's clock shows `time`, for a time picker. */
export function toClockInstant(time: LocalTime): Date {
  return toInstant(CLOCK_REFERENCE_DATE, time);
}

/** At most one decimal: 7, 7.5. */
export function formatNumber(value: number): string {
  return numberFormatter.format(value);
}

/** Exactly one decimal: 6.0. */
export function formatScore(value: number): string {
  return scoreFormatter.format(value);
}
