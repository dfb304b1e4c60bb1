import { describe, expect, it } from 'vitest';

import { buildIntervalSchedule, buildTreatment } from '../../test/treatments';
import { changeStartDate, getMaxStartDate } from './start-change';

const schedule = buildIntervalSchedule(14);
const treatment = buildTreatment({ startDate: '2027-01-04', schedule });

describe('changeStartDate', () => {
  it('moves the first dose of a treatment without records', () => {
    const { scheduleRevisions } = changeStartDate(treatment, '2027-01-07', false);

    expect(scheduleRevisions).toMatchObject([{ anchorDate: '2027-01-07' }]);
  });

  it('keeps the schedule of a treatment with records', () => {
    const { scheduleRevisions } = changeStartDate(treatment, '2026-06-01', true);

    expect(scheduleRevisions).toEqual(treatment.scheduleRevisions);
  });

  it('keeps an anchor date that was set apart from the start', () => {
    const anchoredLater = buildTreatment({
      startDate: '2025-03-01',
      scheduleRevisions: [{ effectiveDate: '2025-03-01', anchorDate: '2027-01-04', schedule }],
    });

    const { scheduleRevisions } = changeStartDate(anchoredLater, '2025-04-01', false);

    expect(scheduleRevisions).toMatchObject([{ anchorDate: '2027-01-04' }]);
  });
});

describe('getMaxStartDate', () => {
  it('is the start of the schedule once a dose is recorded', () => {
    expect(getMaxStartDate(treatment, true)).toBe('2027-01-04');
  });

  it('is the stop date of a stopped treatment without records', () => {
    const stopped = buildTreatment({ stopDate: '2027-01-08', stopReason: 'other' });

    expect(getMaxStartDate(stopped, false)).toBe('2027-01-08');
  });
});
