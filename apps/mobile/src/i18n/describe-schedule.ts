import { DAYS_PER_WEEK } from '@psolace/core/dates';
import type { Schedule } from '@psolace/core/treatments';
import type { TFunction } from 'i18next';

/** Returns the weekdays in display order, Monday first. */
export function listWeekdayOptions(t: TFunction): { value: number; label: string }[] {
  const options = t('schedules:weekdays', { returnObjects: true }).map((label, value) => ({
    value,
    label,
  }));
  return [...options.slice(1), ...options.slice(0, 1)];
}

function describeWeekdays(weekdays: number[], t: TFunction): string {
  const names = listWeekdayOptions(t)
    .filter(({ value }) => weekdays.includes(value))
    .map(({ label }) => label);
  if (names.length < 2) return names.join('');
  return t('schedules:description.weekdayList', {
    leadingWeekdays: names.slice(0, -1).join(', '),
    lastWeekday: names.at(-1),
  });
}

function describeInterval(dayCount: number, t: TFunction): string {
  return dayCount % DAYS_PER_WEEK === 0
    ? t('schedules:description.intervalWeeks', { count: dayCount / DAYS_PER_WEEK })
    : t('schedules:description.intervalDays', { count: dayCount });
}

export function describeSchedule(schedule: Schedule, t: TFunction): string {
  switch (schedule.type) {
    case 'daily': {
      const frequency = t('schedules:description.daily', { count: schedule.dosesPerDay });
      if (schedule.courseDayCount === null) return frequency;
      return t('schedules:description.course', { frequency, count: schedule.courseDayCount });
    }
    case 'weekly': {
      const weekdays = describeWeekdays(schedule.weekdays, t);
      if (schedule.laterPhase === null) {
        return t('schedules:description.weekly', { weekdays, count: schedule.weekdays.length });
      }
      return t('schedules:description.phases', {
        weekdays,
        count: schedule.laterPhase.afterWeekCount,
        laterWeekdays: describeWeekdays(schedule.laterPhase.weekdays, t),
      });
    }
    case 'interval': {
      const interval = describeInterval(schedule.intervalDayCount, t);
      if (schedule.loadingWeeks.length === 0) {
        return t('schedules:description.interval', { interval });
      }
      const weeks = [0, ...schedule.loadingWeeks].join(', ');
      return t('schedules:description.loading', { weeks, interval });
    }
    case 'asNeeded':
      return t('schedules:description.asNeeded');
  }
}
