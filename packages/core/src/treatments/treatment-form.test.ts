import * as v from 'valibot';
import { describe, expect, it } from 'vitest';

import {
  buildDailySchedule,
  buildIntervalSchedule,
  buildWeeklySchedule,
} from '../../test/treatments';
import type { Schedule } from './schedule';
import {
  EMPTY_SCHEDULE_DRAFT,
  type ScheduleDraft,
  scheduleDraftSchema,
  toScheduleDraft,
} from './schedule-draft';
import {
  createEmptyTreatmentDraft,
  createTreatmentFormSchema,
  type TreatmentDraft,
  type TreatmentFormLimits,
} from './treatment-form';

const TODAY = '2027-01-09';

function listInvalidPaths(overrides: Partial<TreatmentDraft>, limits: TreatmentFormLimits = {}) {
  const { issues = [] } = v.safeParse(createTreatmentFormSchema(limits), {
    ...createEmptyTreatmentDraft(TODAY),
    name: 'Cream',
    kind: 'topical',
    schedule: toScheduleDraft(buildDailySchedule()),
    ...overrides,
  });
  return issues.map((issue) => v.getDotPath(issue));
}

describe('scheduleDraftSchema', () => {
  it.each<Schedule>([
    buildDailySchedule(),
    buildDailySchedule(2, 14),
    buildWeeklySchedule([1, 3, 5]),
    { type: 'weekly', weekdays: [1, 4], laterPhase: { afterWeekCount: 12, weekdays: [1] } },
    buildIntervalSchedule(84, [4]),
    buildIntervalSchedule(3),
    { type: 'asNeeded' },
  ])('parses the draft of %j back to it', (schedule) => {
    expect(v.parse(scheduleDraftSchema, toScheduleDraft(schedule))).toEqual(schedule);
  });

  it('sorts loading weeks that were chosen out of order', () => {
    const draft = toScheduleDraft(buildIntervalSchedule(56, [12, 4, 8]));

    expect(v.parse(scheduleDraftSchema, draft)).toMatchObject({ loadingWeeks: [4, 8, 12] });
  });

  it('ignores the input of an option that is switched off', () => {
    const draft = { ...toScheduleDraft(buildDailySchedule(1, 9999)), hasFixedCourse: false };

    expect(v.parse(scheduleDraftSchema, draft)).toEqual(buildDailySchedule());
  });
});

describe('createTreatmentFormSchema', () => {
  it('requires a name, a kind and a schedule type', () => {
    const invalidPaths = listInvalidPaths(createEmptyTreatmentDraft(TODAY));

    expect(invalidPaths).toEqual(['name', 'kind', 'schedule.type']);
  });

  it.each<[Partial<ScheduleDraft>, string]>([
    [{ type: 'daily', hasFixedCourse: true }, 'courseDayCount'],
    [{ type: 'weekly' }, 'weekdays'],
    [
      { type: 'weekly', weekdays: [1], hasLaterPhase: true, afterWeekCount: 2 },
      'laterPhase.weekdays',
    ],
    [{ type: 'interval' }, 'intervalDayCount'],
    [{ type: 'interval', intervalCount: 0 }, 'intervalDayCount'],
    [{ type: 'interval', intervalCount: 1.5 }, 'intervalDayCount'],
    [{ type: 'interval', intervalCount: 53 }, 'intervalDayCount'],
  ])('rejects the schedule %j at %s', (overrides, expectedPath) => {
    const invalidPaths = listInvalidPaths({ schedule: { ...EMPTY_SCHEDULE_DRAFT, ...overrides } });

    expect(invalidPaths).toEqual([`schedule.${expectedPath}`]);
  });

  it.each([
    [1, []],
    [2, ['doseTimes']],
  ])('with %i doses a day, reports descending times as %j', (dosesPerDay, expected) => {
    const schedule = toScheduleDraft(buildDailySchedule(dosesPerDay));

    expect(listInvalidPaths({ schedule, doseTimes: ['21:00', '20:00'] })).toEqual(expected);
  });

  it('rejects an anchor date before minAnchorDate', () => {
    expect(listInvalidPaths({}, { minAnchorDate: '2027-01-10' })).toEqual(['anchorDate']);
  });

  it('rejects a start date after maxStartDate', () => {
    expect(listInvalidPaths({}, { maxStartDate: '2027-01-08' })).toEqual(['startDate']);
  });
});
