import { type ChartData, getDaysPerBucket } from '@psolace/core/charts';
import {
  countDaysInRange,
  type DateRange,
  DAYS_PER_WEEK,
  type LocalDate,
} from '@psolace/core/dates';

import { formatDate, formatDateRange } from './format';
import { i18n } from './index';

/** In a longer range, a date without its year would be ambiguous. */
const MAX_DAY_COUNT_WITHOUT_YEAR = 300;

function getDateStyle(range: DateRange): 'dayMonth' | 'monthYear' {
  return countDaysInRange(range) > MAX_DAY_COUNT_WITHOUT_YEAR ? 'monthYear' : 'dayMonth';
}

export function formatAxisDate(date: LocalDate, range: DateRange): string {
  return formatDate(date, getDateStyle(range));
}

export function formatAxisRange(range: DateRange): string {
  return formatDateRange(range, getDateStyle(range));
}

/** Explains the points of an aggregated chart. Returns null for a chart of single days. */
export function describeAggregation({ range, lines }: ChartData): string | null {
  const daysPerBucket = getDaysPerBucket(range);
  if (daysPerBucket === 1 || lines.every((line) => line.isSparse)) return null;
  return i18n.t('charts:aggregation', { count: daysPerBucket / DAYS_PER_WEEK });
}
