import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  buildDailySchedule,
  buildIntervalSchedule,
  buildTreatment,
  buildWeeklySchedule,
} from '../../test/treatments';
import { addDays, countDaysBetween } from '../dates';
import { findShortGap, getMinGapDayCount, isRecentDose, type MedicinePeriod } from './dose-gaps';
import { listNextDueDates } from './due-dates';
import { applyScheduleChange } from './schedule-change';

const MONDAY = '2027-01-04';
const TUESDAY = '2027-01-05';
const mondayTablet = buildTreatment({ schedule: buildWeeklySchedule([1]) });

function changeWeekday(
  weekday: number,
  anchorDate: string,
  lastTakenDate = MONDAY,
): MedicinePeriod {
  const change = { anchorDate, schedule: buildWeeklySchedule([weekday]) };
  const scheduleRevisions = applyScheduleChange(mondayTablet, change, TUESDAY);
  return { scheduleRevisions, stopDate: null, lastTakenDate };
}

describe('getMinGapDayCount', () => {
  it.each([
    ['a daily schedule', buildDailySchedule(), 1],
    ['one weekday', buildWeeklySchedule([1]), 7],
    ['Sunday and Friday', buildWeeklySchedule([0, 5]), 2],
    ['an interval', buildIntervalSchedule(84), 84],
    ['loading doses', buildIntervalSchedule(84, [4]), 28],
  ])('measures %s', (_, schedule, expected) => {
    expect(getMinGapDayCount(schedule)).toBe(expected);
  });
});

describe('findShortGap', () => {
  it('finds a new weekday on the day after the last dose of the old one', () => {
    expect(findShortGap(changeWeekday(2, '2027-01-12'), [], TUESDAY)).toEqual({
      previousDate: '2027-01-11',
      dueDate: '2027-01-12',
      dayCount: 1,
    });
  });

  it('finds no gap when daily doses become weekly', () => {
    const cream = buildTreatment({ schedule: buildDailySchedule() });
    const change = { anchorDate: TUESDAY, schedule: buildWeeklySchedule([4]) };
    const scheduleRevisions = applyScheduleChange(cream, change, TUESDAY);

    expect(
      findShortGap({ scheduleRevisions, stopDate: null, lastTakenDate: MONDAY }, [], TUESDAY),
    ).toBeNull();
  });

  it('counts from a dose that was taken late', () => {
    const saturday = '2027-01-09';

    expect(findShortGap(changeWeekday(2, '2027-01-11', saturday), [], saturday)?.dayCount).toBe(3);
  });

  it('finds a gap exactly when a weekly medicine would be due twice in seven days', () => {
    fc.assert(
      fc.property(fc.nat(6), fc.nat(30), (weekday, dayOffset) => {
        const timeline = changeWeekday(weekday, addDays(TUESDAY, dayOffset));
        const expected = listNextDueDates(timeline, TUESDAY, 8).some(
          (date, index, dates) => countDaysBetween(dates[index - 1] ?? MONDAY, date) < 7,
        );

        expect(findShortGap(timeline, [], TUESDAY) !== null).toBe(expected);
      }),
    );
  });

  it('returns null for a first dose', () => {
    expect(findShortGap({ ...mondayTablet, lastTakenDate: null }, [], MONDAY)).toBeNull();
  });

  describe('with another period of the medicine', () => {
    const stoppedPeriod = { ...mondayTablet, stopDate: TUESDAY, lastTakenDate: null };

    function buildWeeklyPeriod(weekday: number): MedicinePeriod {
      const schedule = buildWeeklySchedule([weekday]);
      return { ...buildTreatment({ startDate: TUESDAY, schedule }), lastTakenDate: null };
    }

    it('counts from its last due date', () => {
      expect(findShortGap(buildWeeklyPeriod(4), [stoppedPeriod], TUESDAY)?.dayCount).toBe(3);
    });

    it('returns null a full gap after it', () => {
      expect(findShortGap(buildWeeklyPeriod(1), [stoppedPeriod], TUESDAY)).toBeNull();
    });

    it('finds its dose on the same day while it is in use', () => {
      const currentPeriod = { ...stoppedPeriod, stopDate: null };

      expect(findShortGap(buildWeeklyPeriod(1), [currentPeriod], TUESDAY)?.dayCount).toBe(0);
    });
  });
});

describe('isRecentDose', () => {
  it('is true for a weekly dose that was taken a day late', () => {
    expect(isRecentDose(mondayTablet, TUESDAY, '2027-01-11')).toBe(true);
  });

  it.each([
    buildDailySchedule(),
    buildWeeklySchedule([1]),
    buildIntervalSchedule(28, [1, 2, 3, 4]),
    { ...buildWeeklySchedule([1, 4]), laterPhase: { afterWeekCount: 2, weekdays: [1] } },
  ])('is false for doses taken on the due dates of %j', (schedule) => {
    const treatment = buildTreatment({ schedule });

    const results = listNextDueDates(treatment, TUESDAY, 8).map((date, index, dates) =>
      isRecentDose(treatment, dates[index - 1] ?? MONDAY, date),
    );

    expect(results).toEqual(Array(8).fill(false));
  });
});
