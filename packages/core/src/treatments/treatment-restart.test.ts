import { describe, expect, it } from 'vitest';

import {
  buildDailySchedule,
  buildDose,
  buildIntervalSchedule,
  buildTreatment,
  buildWeeklySchedule,
} from '../../test/treatments';
import type { Schedule } from './schedule';
import type { Treatment } from './treatment';
import { findSuccessor, getDefaultRestart } from './treatment-restart';

const TUESDAY = '2027-01-05';

function buildStoppedTreatment(schedule: Schedule, stopDate = TUESDAY): Treatment {
  return buildTreatment({ schedule, stopDate, stopReason: 'other' });
}

describe('getDefaultRestart', () => {
  it.each([
    ['weekly', buildWeeklySchedule([1]), '2027-01-11'],
    ['7-day', buildIntervalSchedule(7), '2027-01-11'],
    ['84-day', buildIntervalSchedule(84), '2027-03-29'],
  ])('resumes a %s schedule a full gap after its last due date', (_, schedule, expected) => {
    expect(getDefaultRestart(buildStoppedTreatment(schedule), null, TUESDAY).anchorDate).toBe(
      expected,
    );
  });

  it('counts from the date of a late dose', () => {
    const treatment = buildStoppedTreatment(buildIntervalSchedule(7));
    const dose = buildDose(treatment, { dueDate: '2027-01-04', date: TUESDAY });

    expect(getDefaultRestart(treatment, dose, TUESDAY).anchorDate).toBe('2027-01-12');
  });

  it('counts from the due date of an early dose', () => {
    const treatment = buildStoppedTreatment(buildIntervalSchedule(84, [4]), '2027-01-31');
    const dose = buildDose(treatment, { dueDate: '2027-02-01', date: '2027-01-30' });

    expect(getDefaultRestart(treatment, dose, '2027-01-31').anchorDate).toBe('2027-04-26');
  });

  it('resumes today after a long pause', () => {
    const treatment = buildStoppedTreatment(buildIntervalSchedule(7));

    expect(getDefaultRestart(treatment, null, '2027-06-01').anchorDate).toBe('2027-06-01');
  });

  it('does not repeat the loading doses that are over', () => {
    const treatment = buildStoppedTreatment(buildIntervalSchedule(28, [1, 2, 3, 4]), '2027-06-01');

    expect(getDefaultRestart(treatment, null, '2027-07-01').schedule).toEqual(
      buildIntervalSchedule(28),
    );
  });

  it('repeats a whole fixed course', () => {
    const schedule = buildDailySchedule(1, 14);

    expect(getDefaultRestart(buildTreatment({ schedule }), null, '2027-02-01').schedule).toEqual(
      schedule,
    );
  });
});

describe('findSuccessor', () => {
  const stopped = buildStoppedTreatment(buildDailySchedule());

  it('finds a current treatment of the same name in any letter case', () => {
    const current = buildTreatment({ name: stopped.name.toUpperCase() });

    expect(findSuccessor(stopped, [stopped, current])).toBe(current);
  });

  it('ignores a treatment of another name', () => {
    expect(findSuccessor(stopped, [stopped, buildTreatment({ name: 'Pen' })])).toBeNull();
  });

  it('ignores an earlier period', () => {
    const latest = buildStoppedTreatment(buildDailySchedule(), '2027-02-01');

    expect(findSuccessor(latest, [stopped, latest])).toBeNull();
  });
});
