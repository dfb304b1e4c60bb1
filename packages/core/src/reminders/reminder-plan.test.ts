import { describe, expect, it, vi } from 'vitest';

import {
  buildDailySchedule,
  buildDose,
  buildIntervalSchedule,
  buildTreatment,
  buildWeeklySchedule,
} from '../../test/treatments';
import { listDatesInRange, toInstant } from '../dates';
import {
  MAX_PENDING_REMINDERS,
  planReminders,
  type Reminder,
  type ReminderSources,
} from './reminder-plan';

// A Saturday.
const TODAY = '2027-01-09';

function buildPlan(sources: Partial<ReminderSources>, now = toInstant(TODAY, '07:00')): Reminder[] {
  return planReminders(
    { reminderTime: null, loggedDates: [], treatments: [], doses: [], ...sources },
    now,
  );
}

function listDates(reminders: Reminder[]): string[] {
  return reminders.map((reminder) => reminder.date);
}

const buildRemindedTreatment: typeof buildTreatment = (overrides) =>
  buildTreatment({ startDate: TODAY, reminderEnabled: true, ...overrides });

describe('diary reminders', () => {
  it('plans none without a reminder time', () => {
    expect(buildPlan({})).toEqual([]);
  });

  it('plans one a day for 60 days', () => {
    expect(listDates(buildPlan({ reminderTime: '20:00' }))).toEqual(
      listDatesInRange({ startDate: TODAY, endDate: '2027-03-09' }),
    );
  });

  it('skips a logged date', () => {
    expect(buildPlan({ reminderTime: '20:00', loggedDates: [TODAY] })[0]).toEqual({
      id: 'reminder-2027-01-10',
      kind: 'diary',
      date: '2027-01-10',
      time: '20:00',
    });
  });

  it.each([
    ['19:59', TODAY],
    ['20:00', '2027-01-10'],
  ])('at %s starts a 20:00 reminder on %s', (currentTime, expectedDate) => {
    const plan = buildPlan({ reminderTime: '20:00' }, toInstant(TODAY, currentTime));

    expect(plan[0]?.date).toBe(expectedDate);
  });

  it.each([
    ['America/Los_Angeles', '2027-01-08'],
    ['Asia/Tokyo', '2027-01-09'],
  ])('starts from the local date in %s', (timeZone, expectedDate) => {
    vi.stubEnv('TZ', timeZone);

    const plan = buildPlan({ reminderTime: '20:00' }, new Date('2027-01-09T02:00:00Z'));

    expect(plan[0]).toMatchObject({ date: expectedDate, time: '20:00' });
  });
});

describe('dose reminders', () => {
  it('plans none for a treatment whose reminder is off', () => {
    expect(buildPlan({ treatments: [buildTreatment({ reminderEnabled: false })] })).toEqual([]);
  });

  it('plans none for an as-needed treatment', () => {
    const treatment = buildRemindedTreatment({ schedule: { type: 'asNeeded' } });

    expect(buildPlan({ treatments: [treatment] })).toEqual([]);
  });

  it('plans a weekly treatment on its weekday only', () => {
    const treatment = buildRemindedTreatment({ schedule: buildWeeklySchedule([1]) });

    const dates = listDates(buildPlan({ treatments: [treatment] }));

    expect(dates.slice(0, 3)).toEqual(['2027-01-11', '2027-01-18', '2027-01-25']);
  });

  it('ends before the stop date', () => {
    const treatment = buildRemindedTreatment({ stopDate: '2027-01-11', stopReason: 'other' });

    expect(listDates(buildPlan({ treatments: [treatment] }))).toEqual([TODAY, '2027-01-10']);
  });

  it.each(['taken', 'skipped'] as const)('skips only the dose recorded as %s', (status) => {
    const treatment = buildRemindedTreatment({ schedule: buildDailySchedule(2) });

    const plan = buildPlan({ treatments: [treatment], doses: [buildDose(treatment, { status })] });

    expect(plan[0]).toMatchObject({ kind: 'dose', date: TODAY, time: '20:00' });
  });

  it('does not repeat the reminder of an earlier unrecorded dose', () => {
    const treatment = buildRemindedTreatment({
      startDate: '2027-01-08',
      schedule: buildIntervalSchedule(14),
    });

    expect(buildPlan({ treatments: [treatment] })[0]?.date).toBe('2027-01-22');
  });

  it('merges doses that are due at the same time', () => {
    const plan = buildPlan({ treatments: [buildRemindedTreatment(), buildRemindedTreatment()] });

    expect(listDates(plan).slice(0, 2)).toEqual([TODAY, '2027-01-10']);
  });
});

describe('pending limit', () => {
  const cream = buildRemindedTreatment({ schedule: buildDailySchedule(2) });
  const injection = buildRemindedTreatment({
    schedule: buildIntervalSchedule(84),
    doseTimes: ['10:00', '20:00'],
  });
  const plan = buildPlan({ reminderTime: '21:00', treatments: [cream, injection] });

  it('is shared by diary and dose reminders', () => {
    expect(plan).toHaveLength(MAX_PENDING_REMINDERS);
  });

  it('includes a dose 12 weeks away beside daily reminders', () => {
    expect(plan.at(-1)).toMatchObject({ kind: 'dose', date: '2027-04-03', time: '10:00' });
  });

  it('leaves no gap in the diary reminders', () => {
    expect(listDates(plan.filter((reminder) => reminder.kind === 'diary'))).toEqual(
      listDatesInRange({ startDate: TODAY, endDate: '2027-01-27' }),
    );
  });
});
