import { describe, expect, it } from 'vitest';

import { buildDlqiResponse } from '../../test/dlqi';
import { buildDailyEntries, buildSymptomRatings } from '../../test/entries';
import { buildProgramRun, getRunDate } from '../../test/programs';
import type { DlqiResponse } from '../dlqi';
import type { DailyEntry } from '../entries';
import type { ProgramRun } from './program-run';
import { calculateRunResults, type RunResults } from './run-results';

const completedRun = buildProgramRun({ status: 'completed' });
const endedRun = buildProgramRun({ status: 'ended', endedAt: getRunDate(completedRun, 27) });

function calculateResults(
  run: ProgramRun,
  records: { entries?: DailyEntry[]; dlqiResponses?: DlqiResponse[] },
): RunResults {
  return calculateRunResults(run, { entries: [], dlqiResponses: [], ...records }, '2027-06-01');
}

function buildResponse(dayNumber: number, total: number): DlqiResponse {
  return buildDlqiResponse({ date: getRunDate(completedRun, dayNumber), total });
}

describe('calculateRunResults', () => {
  it('compares the first two weeks with the last two', () => {
    const entries = buildDailyEntries(completedRun.startDate, 70, (dayIndex) =>
      buildSymptomRatings(8 - Math.floor(dayIndex / 14)),
    );

    expect(calculateResults(completedRun, { entries }).symptomScore.comparison).toMatchObject({
      earlier: { mean: 8, dayCount: 14 },
      later: { mean: 5, dayCount: 14 },
    });
  });

  it('has no comparison for a run of fewer than 28 days', () => {
    const entries = buildDailyEntries(endedRun.startDate, 56);

    expect(calculateResults(endedRun, { entries }).symptomScore.comparison).toBeNull();
  });

  it('takes the DLQI change from 6 days before the run to 14 days after it', () => {
    const dlqiResponses = [
      buildResponse(-6, 30),
      buildResponse(-5, 14),
      buildResponse(70, 6),
      buildResponse(71, 0),
    ];

    expect(calculateResults(completedRun, { dlqiResponses }).dlqiChange).toEqual({
      difference: -8,
      trend: 'better',
    });
  });

  it('ignores a DLQI response from after a run was ended', () => {
    const dlqiResponses = [buildResponse(1, 14), buildResponse(28, 6)];

    expect(calculateResults(endedRun, { dlqiResponses }).dlqiChange).toBeNull();
  });

  it('has no DLQI change between two responses of one date', () => {
    const dlqiResponses = [buildResponse(1, 14), buildResponse(1, 6)];

    expect(calculateResults(completedRun, { dlqiResponses }).dlqiChange).toBeNull();
  });

  it('lists only the joint questions that were answered', () => {
    const entries = buildDailyEntries(completedRun.startDate, 1, () => ({
      fatigue: 0,
      heelPain: false,
    }));

    const { jointAnswers } = calculateResults(completedRun, { entries });

    expect(jointAnswers.map(({ name }) => name)).toEqual(['fatigue', 'heelPain']);
  });

  it('distinguishes "no high-impact site" from an unanswered day', () => {
    const entries = buildDailyEntries(completedRun.startDate, 2, (dayIndex) => ({
      highImpactSites: dayIndex === 0 ? [] : null,
    }));

    expect(calculateResults(completedRun, { entries }).siteAnswers).toEqual([
      { date: completedRun.startDate, sites: [] },
    ]);
  });
});
