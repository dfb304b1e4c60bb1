import { describe, expect, it } from 'vitest';

import { buildDose, buildTreatment, buildWeeklySchedule } from '../../test/treatments';
import type { DateRange } from '../dates';
import { listDoseItems } from './dose-items';

function getDayRange(date: string): DateRange {
  return { startDate: date, endDate: date };
}

describe('listDoseItems', () => {
  const weekly = buildTreatment({ startDate: '2027-01-04', schedule: buildWeeklySchedule([1]) });
  const lateDose = buildDose(weekly, { dueDate: '2027-01-04', date: '2027-01-06' });

  it('does not carry an unrecorded dose over to the next day', () => {
    expect(listDoseItems(weekly, [], getDayRange('2027-01-05'))).toEqual([]);
  });

  it.each(['2027-01-04', '2027-01-06'])('lists a late dose as recorded on %s', (date) => {
    const items = listDoseItems(weekly, [lateDose], getDayRange(date));

    expect(items).toMatchObject([{ dose: lateDose }]);
  });

  it('lists each record once, in date order with the unrecorded doses', () => {
    const doses = [lateDose, buildDose(weekly, { dueDate: null, date: '2027-01-08' })];

    const items = listDoseItems(weekly, doses, { startDate: '2027-01-01', endDate: '2027-01-12' });

    expect(items.map((item) => item.date)).toEqual(['2027-01-06', '2027-01-08', '2027-01-11']);
  });

  it('keeps a dose that was recorded on the stop date', () => {
    const stopped = buildTreatment({ stopDate: '2027-01-06', stopReason: 'other' });
    const dose = buildDose(stopped, { date: '2027-01-06' });

    expect(listDoseItems(stopped, [dose], getDayRange('2027-01-06'))).toMatchObject([{ dose }]);
  });
});
