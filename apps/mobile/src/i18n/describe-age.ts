import { countDaysBetween, DAYS_PER_WEEK, toLocalDate } from '@psolace/core/dates';

import { formatDay } from './format';
import { i18n } from './index';

/** Returns "2 hours ago" or "yesterday", and from one week on the date. */
export function describeAge(instant: Date, now: Date): string {
  const minuteCount = Math.floor((now.getTime() - instant.getTime()) / 60_000);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return i18n.t('community:age.now');
  if (hourCount < 1) return i18n.t('community:age.minutes', { count: minuteCount });

  const date = toLocalDate(instant);
  const today = toLocalDate(now);
  const dayCount = countDaysBetween(date, today);
  // The day on which daylight saving ends has 25 hours.
  if (hourCount < 24 || dayCount === 0) return i18n.t('community:age.hours', { count: hourCount });
  return dayCount < DAYS_PER_WEEK
    ? i18n.t('community:age.days', { count: dayCount })
    : formatDay(date, today);
}
