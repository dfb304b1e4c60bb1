import {
  countDaysInRange,
  type DateRange,
  isDateInRange,
  type LocalDate,
} from '@psolace/core/dates';

import { i18n } from '@/i18n';
import { formatDate, formatDateRange } from '@/i18n/format';

const DAYS_PER_YEAR = 365;

/** Omits the year where `range`, which the summary's header states, determines it. */
export function formatDateInRange(date: LocalDate, range: DateRange): string {
  const isYearImplied = isDateInRange(date, range) && countDaysInRange(range) <= DAYS_PER_YEAR;
  return formatDate(date, isYearImplied ? 'dayMonth' : 'dayMonthYear');
}

/** Formats a range of one day as that date. */
export function formatPeriod(range: DateRange): string {
  return range.startDate === range.endDate
    ? formatDate(range.startDate, 'dayMonthYear')
    : formatDateRange(range);
}

export function formatDayCount(count: number): string {
  return i18n.t('summaryDocument:days', { count });
}
