import { describe, expect, it } from 'vitest';

import { buildDailySchedule, buildTreatment } from '../../test/treatments';
import { getTreatmentPeriod, getTreatmentStatus, listTreatmentEvents } from './treatment-period';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };
const course = buildTreatment({ startDate: '2027-01-04', schedule: buildDailySchedule(1, 7) });
const stopped = buildTreatment({
  startDate: '2026-12-01',
  stopDate: '2027-01-06',
  stopReason: 'notWorking',
});

describe('getTreatmentStatus', () => {
  it.each([
    ['2027-01-03', 'planned'],
    ['2027-01-04', 'current'],
    ['2027-01-10', 'current'],
    ['2027-01-11', 'finished'],
  ])('on %s, a 7-day course is %s', (today, expected) => {
    expect(getTreatmentStatus(course, today)).toBe(expected);
  });

  it('is stopped on the stop date', () => {
    expect(getTreatmentStatus(stopped, '2027-01-06')).toBe('stopped');
  });
});

describe('getTreatmentPeriod', () => {
  it('clips the range to the start and the end', () => {
    const period = getTreatmentPeriod(course, JANUARY);

    expect(period).toEqual({ startDate: '2027-01-04', endDate: '2027-01-10' });
  });

  it('returns null for a range after the stop', () => {
    expect(getTreatmentPeriod(stopped, { ...JANUARY, startDate: '2027-01-07' })).toBeNull();
  });
});

describe('listTreatmentEvents', () => {
  it('lists the starts, stops and course ends in the range by date', () => {
    expect(listTreatmentEvents([course, stopped], JANUARY)).toMatchObject([
      { type: 'start', date: '2027-01-04', treatmentId: course.id },
      { type: 'stop', date: '2027-01-06', treatmentId: stopped.id },
      { type: 'stop', date: '2027-01-10', treatmentId: course.id },
    ]);
  });
});
