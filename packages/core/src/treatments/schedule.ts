import { z } from 'zod';

import { DAYS_PER_WEEK, localDateSchema } from '../dates';
import { MAX_DOSES_PER_DAY, SCHEDULE_RANGES } from './treatment-fields';

function createIntegerSchema({ min, max }: { min: number; max: number }): z.ZodInt {
  return z.int().min(min).max(max);
}

function sortUnique(values: number[]): number[] {
  return [...new Set(values)].sort((first, second) => first - second);
}

/** 0 is Sunday. */
const weekdaysSchema = z
  .array(createIntegerSchema({ min: 0, max: DAYS_PER_WEEK - 1 }))
  .min(1)
  .overwrite(sortUnique);

export const scheduleSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('daily'),
    dosesPerDay: createIntegerSchema({ min: 1, max: MAX_DOSES_PER_DAY }),
    courseDayCount: createIntegerSchema(SCHEDULE_RANGES.courseDayCount).nullable(),
  }),
  z.object({
    type: z.literal('weekly'),
    weekdays: weekdaysSchema,
    /** Replaces `weekdays` after `afterWeekCount` weeks. */
    laterPhase: z
      .object({
        afterWeekCount: createIntegerSchema(SCHEDULE_RANGES.weekCount),
        weekdays: weekdaysSchema,
      })
      .nullable(),
  }),
  z.object({
    type: z.literal('interval'),
    /** The weeks with a dose after week 0. The interval counts from the last one. */
    loadingWeeks: z.array(createIntegerSchema(SCHEDULE_RANGES.weekCount)).overwrite(sortUnique),
    intervalDayCount: createIntegerSchema(SCHEDULE_RANGES.intervalDayCount),
  }),
  z.object({ type: z.literal('asNeeded') }),
]);
export type Schedule = z.infer<typeof scheduleSchema>;

/** A schedule that applies from `effectiveDate` until the next revision's. */
export const scheduleRevisionSchema = z.object({
  effectiveDate: localDateSchema,
  /** Day 0 of the schedule. No dose of this revision is due before it. */
  anchorDate: localDateSchema,
  schedule: scheduleSchema,
});
export type ScheduleRevision = z.infer<typeof scheduleRevisionSchema>;

export type AnchoredSchedule = Pick<ScheduleRevision, 'anchorDate' | 'schedule'>;
