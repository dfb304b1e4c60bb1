import { describe, expect, it } from 'vitest';

import {
  buildDose,
  buildIntervalSchedule,
  buildTreatment,
  buildWeeklySchedule,
} from '../../test/treatments';
import { findScheduleShift } from './schedule-shift';

const DUE_DATE = '2027-01-04';
const TODAY = '2027-01-07';

describe('findScheduleShift', () => {
  const treatment = buildTreatment({ schedule: buildIntervalSchedule(84, [4]) });
  const lateDose = buildDose(treatment, { dueDate: DUE_DATE, date: TODAY });

  it('moves the rest of the schedule by the delay', () => {
    expect(findScheduleShift(treatment, lateDose, [], TODAY)).toEqual({
      delayDayCount: 3,
      unshiftedDueDate: '2027-02-01',
      revision: {
        effectiveDate: TODAY,
        anchorDate: '2027-02-04',
        schedule: buildIntervalSchedule(84),
      },
    });
  });

  it('returns null for a dose taken on its due date', () => {
    expect(findScheduleShift(treatment, buildDose(treatment), [], TODAY)).toBeNull();
  });

  it('returns null for a schedule of named weekdays', () => {
    const weekly = buildTreatment({ schedule: buildWeeklySchedule([1]) });
    const dose = buildDose(weekly, { dueDate: DUE_DATE, date: TODAY });

    expect(findScheduleShift(weekly, dose, [], TODAY)).toBeNull();
  });

  it('returns null when the next due date is past', () => {
    expect(findScheduleShift(treatment, lateDose, [], '2027-02-02')).toBeNull();
  });

  it('returns null when the next dose is recorded', () => {
    const doses = [buildDose(treatment, { date: '2027-02-01' })];

    expect(findScheduleShift(treatment, lateDose, doses, '2027-02-01')).toBeNull();
  });

  it('returns null when the schedule changed after the due date', () => {
    const [revision] = treatment.scheduleRevisions;
    const changed = buildTreatment({
      ...treatment,
      scheduleRevisions: [
        revision,
        { ...revision, effectiveDate: TODAY, anchorDate: '2027-02-09' },
      ],
    });

    expect(findScheduleShift(changed, lateDose, [], TODAY)).toBeNull();
  });
});
