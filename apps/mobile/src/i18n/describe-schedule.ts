import { DAYS_PER_WEEK } from '@psolace/core/dates';
import type { Schedule } from '@psolace/core/treatments';

import { i18n } from '@/i18n';

/** Returns the weekdays in display order, Monday first. */
export function listWeekdayNames(): { weekday: number; name: string; shortName: string }[] {
  const weekdays = i18n
    .t('schedules:weekdays', { returnObjects: true })
    .map((names, weekday) => ({ ...names, weekday }));
  return [...weekdays.slice(1), ...weekdays.slice(0, 1)];
}

function describeWeekdays(weekdays: number[]): string {
  const names = listWeekdayNames()
    .filter(({ weekday }) => weekdays.includes(weekday))
    .map(({ name }) => name);
  const lastWeekday = names.pop() ?? '';
  if (names.length === 0) return lastWeekday;
  return i18n.t('schedules:description.weekdayList', {
    leadingWeekdays: names.join(', '),
    lastWeekday,
  });
}

function describeInterval(dayCount: number): string {
  return dayCount % DAYS_PER_WEEK === 0
    ? i18n.t('schedules:description.intervalWeeks', { count: dayCount / DAYS_PER_WEEK })
    : i18n.t('schedules:description.intervalDays', { count: dayCount });
}

export function describeSchedule(schedule: Schedule): string {
  switch (schedule.type) {
    case 'daily': {
      const frequency = i18n.t('schedules:description.daily', { count: schedule.dosesPerDay });
      if (schedule.courseDayCount === null) return frequency;
      return i18n.t('schedules:description.course', { frequency, count: schedule.courseDayCount });
    }
    case 'weekly': {
      const weekdays = describeWeekdays(schedule.weekdays);
      if (schedule.laterPhase === null) {
        return i18n.t('schedules:description.weekly', {
          weekdays,
          count: schedule.weekdays.length,
        });
      }
      return i18n.t('schedules:description.phases', {
        weekdays,
        count: schedule.laterPhase.afterWeekCount,
        laterWeekdays: describeWeekdays(schedule.laterPhase.weekdays),
      });
    }
    case 'interval': {
      const interval = describeInterval(schedule.intervalDayCount);
      if (schedule.loadingWeeks.length === 0) {
        return i18n.t('schedules:description.interval', { interval });
      }
      const weeks = [0, ...schedule.loadingWeeks].join(', ');
      return i18n.t('schedules:description.loading', { weeks, interval });
    }
    case 'asNeeded':
      return i18n.t('schedules:description.asNeeded');
  }
}
