import dayjs from 'dayjs';

import { addMonths, countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '../dates';

interface IntervalPart {
  unit: 'year' | 'month' | 'week' | 'day';
  count: number;
}

const MONTHS_PER_YEAR = 12;

/** Treatments are reviewed after 8 to 16 weeks, so shorter intervals are counted in weeks. */
const MIN_MONTH_COUNT = 4;

function splitInterval(startDate: LocalDate, endDate: LocalDate): IntervalPart[] {
  const monthCount = dayjs(endDate).diff(startDate, 'month');
  if (monthCount >= MONTHS_PER_YEAR) {
    return [
      { unit: 'year', count: Math.floor(monthCount / MONTHS_PER_YEAR) },
      { unit: 'month', count: monthCount % MONTHS_PER_YEAR },
    ];
  }
  if (monthCount >= MIN_MONTH_COUNT) {
    return [
      { unit: 'month', count: monthCount },
      { unit: 'day', count: countDaysBetween(addMonths(startDate, monthCount), endDate) },
    ];
  }
  const dayCount = countDaysBetween(startDate, endDate);
  return [
    { unit: 'week', count: Math.floor(dayCount / DAYS_PER_WEEK) },
    { unit: 'day', count: dayCount % DAYS_PER_WEEK },
  ];
}

/** Returns the time from `startDate` to `endDate` in at most two units, and none for one day. */
export function getDateInterval(startDate: LocalDate, endDate: LocalDate): IntervalPart[] {
  return splitInterval(startDate, endDate).filter((part) => part.count > 0);
}
