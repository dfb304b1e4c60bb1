import { describe, expect, it } from 'vitest';

import {
  buildDailySchedule,
  buildDose,
  buildTreatment,
  buildWeeklySchedule,
} from '../../test/treatments';
import { getDoseDateRange, matchDoseSlots } from './dose-matching';

const weekly = buildTreatment({ startDate: '2027-01-04', schedule: buildWeeklySchedule([1]) });

describe('matchDoseSlots', () => {
  it('offers the due dates on both sides of a date that is not due', () => {
    const { candidateSlots } = matchDoseSlots(weekly, [], '2027-01-06');

    expect(candidateSlots.map((slot) => slot.dueDate)).toEqual(['2027-01-04', '2027-01-11']);
  });

  it('offers only the dose of a due date', () => {
    const { candidateSlots } = matchDoseSlots(weekly, [], '2027-01-11');

    expect(candidateSlots.map((slot) => slot.dueDate)).toEqual(['2027-01-11']);
  });

  it.each([
    ['2027-01-05', '2027-01-04'],
    ['2027-01-10', '2027-01-11'],
  ])('defaults %s to the nearest due date, %s', (date, expected) => {
    expect(matchDoseSlots(weekly, [], date).defaultSlot?.dueDate).toBe(expected);
  });

  it('has no default when the nearest dose is recorded', () => {
    expect(matchDoseSlots(weekly, [buildDose(weekly)], '2027-01-05').defaultSlot).toBeNull();
  });

  it('defaults to the second dose of a day after the first is recorded', () => {
    const treatment = buildTreatment({ schedule: buildDailySchedule(2) });

    const { defaultSlot } = matchDoseSlots(treatment, [buildDose(treatment)], treatment.startDate);

    expect(defaultSlot?.slotIndex).toBe(1);
  });

  it('offers nothing for an as-needed schedule', () => {
    const treatment = buildTreatment({ schedule: { type: 'asNeeded' } });

    expect(matchDoseSlots(treatment, [], '2027-01-06').candidateSlots).toEqual([]);
  });
});

describe('getDoseDateRange', () => {
  it('limits a daily dose to its due date', () => {
    const range = getDoseDateRange(buildTreatment(), '2027-01-05', '2027-01-09');

    expect(range).toEqual({ startDate: '2027-01-05', endDate: '2027-01-05' });
  });

  it('limits a weekly dose to the days between the adjacent due dates', () => {
    const range = getDoseDateRange(weekly, '2027-01-11', '2027-02-01');

    expect(range).toEqual({ startDate: '2027-01-05', endDate: '2027-01-17' });
  });

  it('excludes future dates', () => {
    expect(getDoseDateRange(weekly, '2027-01-11', '2027-01-12').endDate).toBe('2027-01-12');
  });

  it('limits an unscheduled dose to the treatment period', () => {
    const stopped = buildTreatment({ stopDate: '2027-01-07', stopReason: 'other' });

    const range = getDoseDateRange(stopped, null, '2027-02-01');

    expect(range).toEqual({ startDate: '2027-01-04', endDate: '2027-01-07' });
  });
});
