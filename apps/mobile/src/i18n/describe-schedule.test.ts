import {
  buildDailySchedule,
  buildIntervalSchedule,
  buildWeeklySchedule,
} from '@psolace/core/testing/treatments';
import type { Schedule } from '@psolace/core/treatments';

import { describeSchedule } from './describe-schedule';

it.each<[string, Schedule]>([
  ['Once a day', buildDailySchedule()],
  ['Twice a day for 14 days', buildDailySchedule(2, 14)],
  ['Once a week, on Friday', buildWeeklySchedule([5])],
  ['Every Monday, Wednesday and Sunday', buildWeeklySchedule([0, 1, 3])],
  [
    'Every Monday and Thursday for 12 weeks, then every Monday',
    { type: 'weekly', weekdays: [1, 4], laterPhase: { afterWeekCount: 12, weekdays: [1] } },
  ],
  ['Every 2 days', buildIntervalSchedule(2)],
  ['Every week', buildIntervalSchedule(7)],
  ['Weeks 0, 4, then every 12 weeks', buildIntervalSchedule(84, [4])],
  ['As needed', { type: 'asNeeded' }],
])('describes a schedule as "%s"', (expected, schedule) => {
  expect(describeSchedule(schedule)).toBe(expected);
});
