import { describe, expect, it } from 'vitest';

import { buildProgramRun } from '../../test/programs';
import { listDatesInRange } from '../dates';
import { calculateDiaryAdherence } from './diary-adherence';

const run = buildProgramRun({ startDate: '2027-01-01' });

describe('calculateDiaryAdherence', () => {
  it('divides the logged days by the elapsed days, today included', () => {
    expect(calculateDiaryAdherence(run, ['2027-01-01', '2027-01-02'], '2027-01-03')).toEqual({
      loggedDayCount: 2,
      elapsedDayCount: 3,
      percent: 67,
    });
  });

  it('is 0 on an unlogged first day', () => {
    expect(calculateDiaryAdherence(run, [], '2027-01-01').percent).toBe(0);
  });

  it('ignores entries from before the start date', () => {
    expect(calculateDiaryAdherence(run, ['2026-12-31'], '2027-01-02').loggedDayCount).toBe(0);
  });

  it('is capped at 56 days', () => {
    const entryDates = listDatesInRange({ startDate: '2027-01-01', endDate: '2027-04-01' });

    expect(calculateDiaryAdherence(run, entryDates, '2027-04-01')).toEqual({
      loggedDayCount: 56,
      elapsedDayCount: 56,
      percent: 100,
    });
  });

  it('counts an ended run up to endedAt', () => {
    const endedRun = buildProgramRun({ status: 'ended', endedAt: '2027-01-04' });

    expect(calculateDiaryAdherence(endedRun, ['2027-01-04', '2027-01-05'], '2027-02-01')).toEqual({
      loggedDayCount: 1,
      elapsedDayCount: 4,
      percent: 25,
    });
  });
});
