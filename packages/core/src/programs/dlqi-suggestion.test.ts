import { describe, expect, it } from 'vitest';

import { buildProgramRun, getRunDate } from '../../test/programs';
import { getDlqiSuggestion } from './dlqi-suggestion';

const run = buildProgramRun();
const completedRun = buildProgramRun({ status: 'completed' });

describe('getDlqiSuggestion', () => {
  it.each([
    [1, 'baseline'],
    [28, 'baseline'],
    [29, 'midpoint'],
    [55, 'midpoint'],
    [56, 'final'],
  ])('on day %i without a response suggests %s', (dayNumber, expectedCheckpoint) => {
    expect(getDlqiSuggestion(run, [], getRunDate(run, dayNumber))).toBe(expectedCheckpoint);
  });

  it.each([1, 29, 56])('on day %i is satisfied by a response from 6 days before', (dayNumber) => {
    const responseDate = getRunDate(run, dayNumber - 6);

    expect(getDlqiSuggestion(run, [responseDate], getRunDate(run, dayNumber))).toBeNull();
  });

  it.each([1, 29, 56])('on day %i ignores a response from 7 days before', (dayNumber) => {
    const responseDate = getRunDate(run, dayNumber - 7);

    expect(getDlqiSuggestion(run, [responseDate], getRunDate(run, dayNumber))).not.toBeNull();
  });

  it('stays satisfied until the next checkpoint', () => {
    expect(getDlqiSuggestion(run, [run.startDate], getRunDate(run, 28))).toBeNull();
  });

  it('keeps the final suggestion for 14 days after the end date', () => {
    expect(getDlqiSuggestion(completedRun, [], getRunDate(run, 70))).toBe('final');
  });

  it('drops the final suggestion 15 days after the end date', () => {
    expect(getDlqiSuggestion(completedRun, [], getRunDate(run, 71))).toBeNull();
  });

  it('suggests nothing for a run that was ended early', () => {
    const endedRun = buildProgramRun({ status: 'ended', endedAt: run.startDate });

    expect(getDlqiSuggestion(endedRun, [], run.startDate)).toBeNull();
  });
});
