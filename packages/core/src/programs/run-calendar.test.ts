import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildProgramRun } from '../../test/programs';
import { addDays, fromDayNumber, isDateInRange } from '../dates';
import { getElapsedRange, getRunProgress, getRunStatus, getWeekRange } from './run-calendar';

const run = buildProgramRun({ startDate: '2027-01-01' });
const arbitraryRun = fc
  .integer({ min: 18_000, max: 30_000 })
  .map((dayNumber) => buildProgramRun({ startDate: fromDayNumber(dayNumber) }));

describe('getRunStatus', () => {
  it.each([
    [55, 'active'],
    [56, 'completed'],
  ])('at start + %i days is %s', (dayCount, expectedStatus) => {
    fc.assert(
      fc.property(arbitraryRun, (run) => {
        expect(getRunStatus(run, addDays(run.startDate, dayCount))).toBe(expectedStatus);
      }),
    );
  });

  it('keeps a completed run completed when the date moves back', () => {
    expect(getRunStatus({ ...run, status: 'completed' }, '2027-01-10')).toBe('completed');
  });

  it('keeps an ended run ended after its end date', () => {
    const endedRun = buildProgramRun({ status: 'ended', endedAt: '2027-01-10' });

    expect(getRunStatus(endedRun, '2027-06-01')).toBe('ended');
  });
});

describe('getRunProgress', () => {
  it.each([
    ['2027-01-01', 1, 1],
    ['2027-01-07', 7, 1],
    ['2027-01-08', 8, 2],
    ['2027-01-18', 18, 3],
    ['2027-02-25', 56, 8],
  ])('on %s is day %i of week %i', (today, dayNumber, weekNumber) => {
    expect(getRunProgress(run, today)).toEqual({ dayNumber, weekNumber });
  });

  it('is day 1 when today precedes the start date', () => {
    expect(getRunProgress(run, '2026-12-31').dayNumber).toBe(1);
  });

  it('never exceeds day 56', () => {
    expect(getRunProgress(run, '2027-06-01').dayNumber).toBe(56);
  });
});

describe('getElapsedRange', () => {
  it('stops at endedAt', () => {
    const endedRun = buildProgramRun({ status: 'ended', endedAt: '2027-01-10' });

    expect(getElapsedRange(endedRun, '2027-02-01').endDate).toBe('2027-01-10');
  });

  it('keeps all days of a completed run when the date moves back', () => {
    expect(getElapsedRange({ ...run, status: 'completed' }, '2027-01-10').endDate).toBe(
      run.endDate,
    );
  });
});

describe('getWeekRange', () => {
  it('contains every date whose progress names that week', () => {
    fc.assert(
      fc.property(arbitraryRun, fc.integer({ min: 0, max: 55 }), (run, dayIndex) => {
        const date = addDays(run.startDate, dayIndex);
        const { weekNumber } = getRunProgress(run, date);

        expect(isDateInRange(date, getWeekRange(run, weekNumber))).toBe(true);
      }),
    );
  });
});
