import { describe, expect, it } from 'vitest';

import {
  buildDailySchedule,
  buildDose,
  buildTreatment,
  buildWeeklySchedule,
} from '../../test/treatments';
import { countDoses } from './dose-counts';

const TODAY = '2027-01-09';
const RANGE = { startDate: '2027-01-01', endDate: TODAY };

describe('countDoses', () => {
  const daily = buildTreatment({ startDate: '2027-01-04' });
  const weekly = buildTreatment({ startDate: '2027-01-04', schedule: buildWeeklySchedule([1]) });

  it('separates taken, skipped and not recorded', () => {
    const doses = [buildDose(daily), buildDose(daily, { date: '2027-01-05', status: 'skipped' })];

    expect(countDoses(daily, doses, RANGE, TODAY)).toEqual({
      scheduledCount: 5,
      takenCount: 1,
      skippedCount: 1,
      notRecordedCount: 3,
      unscheduledCount: 0,
    });
  });

  it('does not count a day on which nothing is due', () => {
    expect(countDoses(weekly, [buildDose(weekly)], RANGE, TODAY).notRecordedCount).toBe(0);
  });

  it('does not count an unrecorded dose that is due today', () => {
    const treatment = buildTreatment({ startDate: TODAY });

    expect(countDoses(treatment, [], RANGE, TODAY).notRecordedCount).toBe(0);
  });

  it('counts both doses of a twice-daily schedule', () => {
    const treatment = buildTreatment({ startDate: '2027-01-08', schedule: buildDailySchedule(2) });

    expect(countDoses(treatment, [], RANGE, TODAY).notRecordedCount).toBe(2);
  });

  it('counts a late dose once, as taken', () => {
    const doses = [buildDose(weekly, { dueDate: '2027-01-04', date: '2027-01-06' })];

    const counts = countDoses(weekly, doses, RANGE, TODAY);

    expect(counts).toMatchObject({ scheduledCount: 1, takenCount: 1 });
  });

  it('counts an unscheduled dose apart from the scheduled ones', () => {
    const counts = countDoses(weekly, [buildDose(weekly, { dueDate: null })], RANGE, TODAY);

    expect(counts).toMatchObject({ takenCount: 0, unscheduledCount: 1 });
  });

  it('ignores dates outside the range', () => {
    const range = { startDate: '2027-01-05', endDate: '2027-01-06' };

    const counts = countDoses(daily, [buildDose(daily)], range, TODAY);

    expect(counts).toMatchObject({ takenCount: 0, notRecordedCount: 2 });
  });

  it('ignores the records of another treatment', () => {
    expect(countDoses(daily, [buildDose(weekly)], RANGE, TODAY).takenCount).toBe(0);
  });
});
