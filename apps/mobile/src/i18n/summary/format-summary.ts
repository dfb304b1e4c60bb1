import {
  countDaysInRange,
  type DateRange,
  isDateInRange,
  type LocalDate,
} from '@psolace/core/dates';

import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/format';

import type { ItemList } from './summary-document';

const DAYS_PER_YEAR = 365;

/** Omits the year where `range`, which the summary's header states, determines it. */
export function formatDateInRange(date: LocalDate, range: DateRange): string {
  const isYearImplied = isDateInRange(date, range) && countDaysInRange(range) <= DAYS_PER_YEAR;
  return formatDate(date, isYearImplied ? 'dayMonth' : 'dayMonthYear');
}

export function formatDayCount(count: number): string {
  return i18n.t('summaryDocument:days', { count });
}

/** Formats only the items that a view slices: years of a diary have hundreds of them. */
export function mapLazily<Item, Result>(
  items: Item[],
  formatItem: (item: Item) => Result,
): ItemList<Result> {
  return { length: items.length, slice: (start, end) => items.slice(start, end).map(formatItem) };
}
