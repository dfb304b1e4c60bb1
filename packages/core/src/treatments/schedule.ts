import * as v from 'valibot';

import { DAYS_PER_WEEK, localDateSchema } from '../dates';
import { createNumberSchema } from '../text';
import { MAX_DOSES_PER_DAY, SCHEDULE_RANGES } from './treatment-fields';

function sortUnique(values: number[]): number[] {
  return [...new Set(values)].sort((first, second) => first - second);
}

/** 0 is Sunday. */
const weekdaysSchema = v.pipe(
  v.array(createNumberSchema({ min: 0, max: DAYS_PER_WEEK - 1 })),
  v.nonEmpty(),
  v.transform(sortUnique),
);

export const scheduleSchema = v.variant('type', [
  v.object({
    type: v.literal('daily'),
    dosesPerDay: createNumberSchema({ min: 1, max: MAX_DOSES_PER_DAY }),
    courseDayCount: v.nullable(createNumberSchema(SCHEDULE_RANGES.courseDayCount)),
  }),
  v.object({
    type: v.literal('weekly'),
    weekdays: weekdaysSchema,
    /** Replaces `weekdays` after `afterWeekCount` weeks. */
    laterPhase: v.nullable(
      v.object({
        afterWeekCount: createNumberSchema(SCHEDULE_RANGES.weekCount),
        weekdays: weekdaysSchema,
      }),
    ),
  }),
  v.object({
    type: v.literal('interval'),
    /** The weeks with a dose after week 0. The interval counts from the last one. */
    loadingWeeks: v.pipe(
      v.array(createNumberSchema(SCHEDULE_RANGES.weekCount)),
      v.transform(sortUnique),
    ),
    intervalDayCount: createNumberSchema(SCHEDULE_RANGES.intervalDayCount),
  }),
  v.object({ type: v.literal('asNeeded') }),
]);
export type Schedule = v.InferOutput<typeof scheduleSchema>;

/** A schedule that applies from `effectiveDate` until the next revision's. */
export const scheduleRevisionSchema = v.object({
  effectiveDate: localDateSchema,
  /** Day 0 of the schedule. No dose of this revision is due before it. */
  anchorDate: localDateSchema,
  schedule: scheduleSchema,
});
export type ScheduleRevision = v.InferOutput<typeof scheduleRevisionSchema>;

export type AnchoredSchedule = Pick<ScheduleRevision, 'anchorDate' | 'schedule'>;
