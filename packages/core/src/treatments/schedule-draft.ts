import * as v from 'valibot';

import { DAYS_PER_WEEK } from '../dates';
import { type Schedule, scheduleSchema } from './schedule';

/** A schedule being edited. It keeps the input of every type, so switching types loses none. */
export interface ScheduleDraft {
  type: Schedule['type'] | null;
  dosesPerDay: number;
  hasFixedCourse: boolean;
  courseDayCount: number | null;
  weekdays: number[];
  hasLaterPhase: boolean;
  afterWeekCount: number | null;
  laterWeekdays: number[];
  intervalCount: number | null;
  intervalUnit: 'days' | 'weeks';
  hasLoadingDoses: boolean;
  loadingWeeks: number[];
}

const UNIT_DAY_COUNTS = { days: 1, weeks: DAYS_PER_WEEK };

/** No type is preselected: an overlooked "daily" default is dangerous for a weekly medicine. */
export const EMPTY_SCHEDULE_DRAFT: ScheduleDraft = {
  type: null,
  dosesPerDay: 1,
  hasFixedCourse: false,
  courseDayCount: null,
  weekdays: [],
  hasLaterPhase: false,
  afterWeekCount: null,
  laterWeekdays: [],
  intervalCount: null,
  intervalUnit: 'weeks',
  hasLoadingDoses: false,
  loadingWeeks: [],
};

/** Parses a draft into the schedule of its type. Issue paths are those of `Schedule`. */
export const scheduleDraftSchema: v.GenericSchema<ScheduleDraft, Schedule> = v.pipe(
  v.any(),
  v.transform((draft: ScheduleDraft): unknown => ({
    ...draft,
    courseDayCount: draft.hasFixedCourse ? (draft.courseDayCount ?? NaN) : null,
    laterPhase: draft.hasLaterPhase
      ? { afterWeekCount: draft.afterWeekCount, weekdays: draft.laterWeekdays }
      : null,
    intervalDayCount: (draft.intervalCount ?? NaN) * UNIT_DAY_COUNTS[draft.intervalUnit],
    loadingWeeks: draft.hasLoadingDoses ? draft.loadingWeeks : [],
  })),
  scheduleSchema,
);

export function toScheduleDraft(schedule: Schedule): ScheduleDraft {
  switch (schedule.type) {
    case 'daily':
      return {
        ...EMPTY_SCHEDULE_DRAFT,
        ...schedule,
        hasFixedCourse: schedule.courseDayCount !== null,
      };
    case 'weekly':
      return {
        ...EMPTY_SCHEDULE_DRAFT,
        type: 'weekly',
        weekdays: schedule.weekdays,
        hasLaterPhase: schedule.laterPhase !== null,
        afterWeekCount: schedule.laterPhase?.afterWeekCount ?? null,
        laterWeekdays: schedule.laterPhase?.weekdays ?? [],
      };
    case 'interval': {
      const intervalUnit = schedule.intervalDayCount % DAYS_PER_WEEK === 0 ? 'weeks' : 'days';
      return {
        ...EMPTY_SCHEDULE_DRAFT,
        type: 'interval',
        intervalCount: schedule.intervalDayCount / UNIT_DAY_COUNTS[intervalUnit],
        intervalUnit,
        hasLoadingDoses: schedule.loadingWeeks.length > 0,
        loadingWeeks: schedule.loadingWeeks,
      };
    }
    case 'asNeeded':
      return { ...EMPTY_SCHEDULE_DRAFT, type: 'asNeeded' };
  }
}
