import { describe, expect, it } from 'vitest';

import { buildDlqiResponse } from '../../test/dlqi';
import { buildDailyEntries, buildSymptomRatings } from '../../test/entries';
import { compareTreatmentDlqi, compareTreatmentSymptoms } from './treatment-comparison';

const PERIOD = { startDate: '2027-01-11', endDate: '2027-01-31' };

describe('compareTreatmentSymptoms', () => {
  const entriesSince = buildDailyEntries(PERIOD.startDate, 30, () => buildSymptomRatings(2));

  it('returns the mean and the day count before and during the period', () => {
    const entriesBefore = buildDailyEntries('2027-01-01', 10, () => buildSymptomRatings(6));

    const [comparison] = compareTreatmentSymptoms([...entriesBefore, ...entriesSince], PERIOD);

    expect(comparison).toMatchObject({
      seriesName: 'symptomScore',
      earlier: { mean: 6, dayCount: 10 },
      later: { mean: 2, dayCount: 21 },
    });
  });

  it('is empty with 6 logged days before the start', () => {
    const entries = [...buildDailyEntries('2027-01-05', 6), ...entriesSince];

    expect(compareTreatmentSymptoms(entries, PERIOD)).toEqual([]);
  });
});

describe('compareTreatmentDlqi', () => {
  it('pairs a response on the start date with the last one of the period', () => {
    const dates = ['2027-01-02', '2027-01-11', '2027-01-20', '2027-01-30', '2027-02-05'];
    const responses = dates.map((date) => buildDlqiResponse({ date }));

    expect(compareTreatmentDlqi(responses, PERIOD)).toMatchObject({
      earlier: { date: '2027-01-11' },
      later: { date: '2027-01-30' },
    });
  });

  it('returns null when the last earlier response predates the baseline', () => {
    const responses = ['2026-10-01', '2027-01-20'].map((date) => buildDlqiResponse({ date }));

    expect(compareTreatmentDlqi(responses, PERIOD)).toBeNull();
  });
});
