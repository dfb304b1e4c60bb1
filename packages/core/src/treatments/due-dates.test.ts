import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import {
  buildDailySchedule,
  buildIntervalSchedule,
  buildTreatment,
  buildWeeklySchedule,
} from '../../test/treatments';
import { addDays, countDaysBetween, getWeekday } from '../dates';
import { findNextDueDate, findPreviousDueDate, listNextDueDates } from './due-dates';
import type { Schedule } from './schedule';

const MONDAY = '2027-01-04';

function listDueDates(schedule: Schedule, maxCount: number): string[] {
  return listNextDueDates(buildTreatment({ startDate: MONDAY, schedule }), MONDAY, maxCount);
}

function listDueWeeks(schedule: Schedule, maxCount: number): number[] {
  return listDueDates(schedule, maxCount).map((date) => countDaysBetween(MONDAY, date) / 7);
}

describe('listNextDueDates', () => {
  it('lists every date for a daily schedule', () => {
    expect(listDueDates(buildDailySchedule(), 3)).toEqual([MONDAY, '2027-01-05', '2027-01-06']);
  });

  it('ends a fixed course after courseDayCount days', () => {
    expect(listDueDates(buildDailySchedule(2, 14), 99).at(-1)).toBe('2027-01-17');
  });

  it('lists one named weekday', () => {
    expect(listDueDates(buildWeeklySchedule([5]), 2)).toEqual(['2027-01-08', '2027-01-15']);
  });

  it('lists three named weekdays', () => {
    const dueDates = listDueDates(buildWeeklySchedule([1, 3, 5]), 4);

    expect(dueDates).toEqual([MONDAY, '2027-01-06', '2027-01-08', '2027-01-11']);
  });

  it('lists 24 twice-weekly dates, then weekly ones', () => {
    const laterPhase = { afterWeekCount: 12, weekdays: [1] };

    const dueDates = listDueDates({ type: 'weekly', weekdays: [1, 4], laterPhase }, 26);

    expect(dueDates.slice(22)).toEqual(['2027-03-22', '2027-03-25', '2027-03-29', '2027-04-05']);
  });

  it.each([
    { loadingWeeks: [1], intervalDayCount: 14, expected: [0, 1, 3, 5, 7] },
    { loadingWeeks: [1, 2, 3, 4], intervalDayCount: 28, expected: [0, 1, 2, 3, 4, 8, 12] },
    { loadingWeeks: [4], intervalDayCount: 84, expected: [0, 4, 16, 28, 40] },
  ])('lists weeks $expected', ({ loadingWeeks, intervalDayCount, expected }) => {
    const schedule = buildIntervalSchedule(intervalDayCount, loadingWeeks);

    expect(listDueWeeks(schedule, expected.length)).toEqual(expected);
  });

  it('keeps an 84-day interval across a daylight saving change', () => {
    vi.stubEnv('TZ', 'America/New_York');

    const dueDates = listDueDates(buildIntervalSchedule(84), 3);

    expect(dueDates).toEqual([MONDAY, '2027-03-29', '2027-06-21']);
  });

  it('lists no date for an as-needed schedule', () => {
    expect(listDueDates({ type: 'asNeeded' }, 5)).toEqual([]);
  });

  it('lists no date before the start', () => {
    const treatment = buildTreatment({ startDate: MONDAY });

    expect(listNextDueDates(treatment, '2026-12-01', 1)).toEqual([MONDAY]);
  });

  it('lists no date from the stop date on', () => {
    const treatment = buildTreatment({ stopDate: '2027-01-06', stopReason: 'other' });

    expect(listNextDueDates(treatment, MONDAY, 9)).toEqual([MONDAY, '2027-01-05']);
  });

  it('never lists a weekly medicine on another weekday', () => {
    fc.assert(
      fc.property(fc.nat(6), fc.nat(400), fc.nat(4000), (weekday, startOffset, fromOffset) => {
        const treatment = buildTreatment({
          startDate: addDays(MONDAY, startOffset),
          schedule: buildWeeklySchedule([weekday]),
        });

        const dueDates = listNextDueDates(treatment, addDays(MONDAY, fromOffset), 5);

        expect(dueDates.map(getWeekday)).toEqual(Array(5).fill(weekday));
      }),
    );
  });
});

describe('findNextDueDate', () => {
  it('agrees with enumeration from the start for any interval and date', () => {
    const scheduleArbitrary = fc
      .tuple(fc.integer({ min: 2, max: 364 }), fc.subarray([1, 2, 3, 4, 8, 12, 16]))
      .map((parameters) => buildIntervalSchedule(...parameters));

    fc.assert(
      fc.property(scheduleArbitrary, fc.nat(500), (schedule, fromOffset) => {
        const fromDate = addDays(MONDAY, fromOffset);
        const expected = listDueDates(schedule, 260).find((date) => date >= fromDate);

        expect(findNextDueDate(buildTreatment({ schedule }), fromDate)).toBe(expected);
      }),
    );
  });
});

describe('findPreviousDueDate', () => {
  const treatment = buildTreatment({ schedule: buildWeeklySchedule([1]) });

  it('excludes the given date', () => {
    expect(findPreviousDueDate(treatment, '2027-01-18')).toBe('2027-01-11');
  });

  it('returns null for the first due date', () => {
    expect(findPreviousDueDate(treatment, MONDAY)).toBeNull();
  });
});
