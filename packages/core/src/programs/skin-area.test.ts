import { describe, expect, it } from 'vitest';

import { buildDailyEntry } from '../../test/entries';
import { buildProgramRun } from '../../test/programs';
import { isSkinAreaDue } from './skin-area';

const run = buildProgramRun({ type: 'my_psoriasis', startDate: '2027-01-01' });
const entryWithArea = buildDailyEntry({
  date: '2027-01-02',
  handprints: { head: 1, arms: 2, trunk: 0, legs: 0 },
});

describe('isSkinAreaDue', () => {
  it.each([
    ['my_psoriasis', true],
    ['my_psa', false],
    ['my_treatment', false],
  ] as const)('in an unanswered week of %s is %s', (type, isDue) => {
    expect(isSkinAreaDue(buildProgramRun({ type }), '2027-01-03', [])).toBe(isDue);
  });

  it('is false for the rest of an answered week', () => {
    expect(isSkinAreaDue(run, '2027-01-07', [entryWithArea])).toBe(false);
  });

  it('is true again in the next program week', () => {
    expect(isSkinAreaDue(run, '2027-01-08', [entryWithArea])).toBe(true);
  });

  it('stays true on the date that has the answer', () => {
    expect(isSkinAreaDue(run, entryWithArea.date, [entryWithArea])).toBe(true);
  });

  it('uses the week of the edited date in a completed run', () => {
    const completedRun = { ...run, status: 'completed' } as const;

    expect(isSkinAreaDue(completedRun, '2027-01-07', [entryWithArea])).toBe(false);
  });

  it('is false before the run', () => {
    expect(isSkinAreaDue(run, '2026-12-31', [])).toBe(false);
  });
});
