import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  buildDailySchedule,
  buildDose,
  buildIntervalSchedule,
  buildTreatment,
  buildWeeklySchedule,
} from '../../test/treatments';
import { addDays } from '../dates';
import { listDoseSlots } from './dose-slots';
import { listNextDueDates } from './due-dates';
import type { Schedule } from './schedule';
import {
  applyScheduleChange,
  getDefaultScheduleChange,
  getEarliestChangeDate,
} from './schedule-change';
import type { Treatment } from './treatment';

const MONDAY = '2027-01-04';
const TUESDAY = '2027-01-05';
const TWO_PHASE_SCHEDULE: Schedule = {
  type: 'weekly',
  weekdays: [1, 4],
  laterPhase: { afterWeekCount: 12, weekdays: [1] },
};

function changeSchedule(
  treatment: Treatment,
  schedule: Schedule,
  anchorDate: string,
  today: string,
): Treatment {
  const scheduleRevisions = applyScheduleChange(treatment, { anchorDate, schedule }, today);
  return { ...treatment, scheduleRevisions };
}

describe('a schedule change', () => {
  it('never changes a past dose', () => {
    const schedules = fc.constantFrom<Schedule>(
      buildDailySchedule(2, 30),
      buildWeeklySchedule([3]),
      TWO_PHASE_SCHEDULE,
      buildIntervalSchedule(84, [4]),
      { type: 'asNeeded' },
    );

    fc.assert(
      fc.property(schedules, schedules, fc.nat(300), (oldSchedule, newSchedule, dayOffset) => {
        const today = addDays(MONDAY, dayOffset);
        const pastRange = { startDate: MONDAY, endDate: addDays(today, -1) };
        const treatment = buildTreatment({ schedule: oldSchedule });
        const expected = listDoseSlots(treatment, [], pastRange);

        const changed = changeSchedule(treatment, newSchedule, today, today);

        expect(listDoseSlots(changed, [], pastRange)).toEqual(expected);
      }),
    );
  });

  it('continues the old schedule until the new one applies', () => {
    const changed = changeSchedule(
      buildTreatment(),
      buildWeeklySchedule([5]),
      '2027-01-06',
      TUESDAY,
    );

    expect(listNextDueDates(changed, TUESDAY, 2)).toEqual([TUESDAY, '2027-01-08']);
  });

  it('drops the old due date when the next interval dose is postponed', () => {
    const schedule = buildIntervalSchedule(14);

    const changed = changeSchedule(buildTreatment({ schedule }), schedule, '2027-01-21', TUESDAY);

    expect(listNextDueDates(changed, TUESDAY, 2)).toEqual(['2027-01-21', '2027-02-04']);
  });

  it('adds no revision when its initial values are saved', () => {
    const treatment = buildTreatment({ schedule: TWO_PHASE_SCHEDULE });
    const change = getDefaultScheduleChange(treatment, TUESDAY);

    expect(applyScheduleChange(treatment, change, TUESDAY)).toBe(treatment.scheduleRevisions);
  });

  it('cancels a planned change when the current schedule is saved', () => {
    const planned = changeSchedule(buildTreatment(), { type: 'asNeeded' }, '2027-02-01', TUESDAY);

    const changed = changeSchedule(planned, buildDailySchedule(), TUESDAY, TUESDAY);

    expect(listNextDueDates(changed, '2027-02-01', 1)).toEqual(['2027-02-01']);
  });

  it('replaces a change that has not applied yet', () => {
    const planned = changeSchedule(buildTreatment(), buildDailySchedule(2), '2027-02-01', TUESDAY);

    const changed = changeSchedule(planned, { type: 'asNeeded' }, TUESDAY, TUESDAY);

    expect(listNextDueDates(changed, TUESDAY, 1)).toEqual([]);
  });
});

describe('getEarliestChangeDate', () => {
  const treatment = buildTreatment({ startDate: MONDAY });

  it('is today while today has no record', () => {
    expect(getEarliestChangeDate(treatment, [buildDose(treatment)], TUESDAY)).toBe(TUESDAY);
  });

  it('is tomorrow once today has a record', () => {
    expect(getEarliestChangeDate(treatment, [buildDose(treatment)], MONDAY)).toBe(TUESDAY);
  });

  it('follows the due date of a dose taken early', () => {
    const doses = [buildDose(treatment, { date: TUESDAY, dueDate: '2027-01-07' })];

    expect(getEarliestChangeDate(treatment, doses, TUESDAY)).toBe('2027-01-08');
  });

  it('is the start date of a planned treatment', () => {
    expect(getEarliestChangeDate(treatment, [], '2027-01-01')).toBe(MONDAY);
  });
});

describe('getDefaultScheduleChange', () => {
  it('keeps at least a week between doses when the weekday changes', () => {
    const treatment = buildTreatment({ schedule: buildWeeklySchedule([1]) });
    const { anchorDate } = getDefaultScheduleChange(treatment, TUESDAY);

    const changed = changeSchedule(treatment, buildWeeklySchedule([2]), anchorDate, TUESDAY);

    expect(listNextDueDates(changed, MONDAY, 2)).toEqual([MONDAY, '2027-01-12']);
  });

  it('applies at once when no dose has been due yet', () => {
    const treatment = buildTreatment({ schedule: buildWeeklySchedule([5]) });

    expect(getDefaultScheduleChange(treatment, TUESDAY).anchorDate).toBe(TUESDAY);
  });

  it.each([
    ['loading doses', buildIntervalSchedule(28, [4, 16, 20]), buildIntervalSchedule(28, [4])],
    ['course days', buildDailySchedule(1, 100), buildDailySchedule(1, 9)],
    ['first phase', TWO_PHASE_SCHEDULE, buildWeeklySchedule([1])],
  ])('does not repeat the elapsed %s', (_, schedule, expected) => {
    const change = getDefaultScheduleChange(buildTreatment({ schedule }), addDays(MONDAY, 91));

    expect(change.schedule).toEqual(expected);
  });
});
