import { describe, expect, it } from 'vitest';

import {
  buildDailySchedule,
  buildDose,
  buildIntervalSchedule,
  buildTreatment,
  buildWeeklySchedule,
} from '../../test/treatments';
import { listUpcomingDoses } from './dose-slots';

const TODAY = '2027-01-09';

describe('listUpcomingDoses', () => {
  const twiceDaily = buildTreatment({ schedule: buildDailySchedule(2) });

  it('gives each dose of a day its own time', () => {
    const slots = listUpcomingDoses(twiceDaily, [], TODAY, 1);

    expect(slots.map((slot) => slot.dueTime)).toEqual(['08:00', '20:00']);
  });

  it.each(['taken', 'skipped'] as const)('omits a %s dose', (status) => {
    const doses = [buildDose(twiceDaily, { date: TODAY, status })];

    expect(listUpcomingDoses(twiceDaily, doses, TODAY, 1)).toMatchObject([{ slotIndex: 1 }]);
  });

  it('ignores the records of another treatment', () => {
    const doses = [buildDose(buildTreatment(), { date: TODAY })];

    expect(listUpcomingDoses(twiceDaily, doses, TODAY, 1)).toHaveLength(2);
  });

  it('omits a dose that was taken early', () => {
    const weekly = buildTreatment({ schedule: buildWeeklySchedule([1]) });
    const doses = [buildDose(weekly, { date: TODAY, dueDate: '2027-01-11' })];

    expect(listUpcomingDoses(weekly, doses, TODAY, 2)).toMatchObject([{ dueDate: '2027-01-18' }]);
  });

  it('includes a dose 12 weeks away', () => {
    const treatment = buildTreatment({ schedule: buildIntervalSchedule(84) });

    expect(listUpcomingDoses(treatment, [], TODAY, 1)).toMatchObject([{ dueDate: '2027-03-29' }]);
  });

  it('is empty for a stopped treatment', () => {
    const treatment = buildTreatment({ stopDate: TODAY, stopReason: 'sideEffects' });

    expect(listUpcomingDoses(treatment, [], TODAY, 5)).toEqual([]);
  });
});
