import { describe, expect, it } from 'vitest';

import { buildDailyEntries } from '../../test/entries';
import { buildSymptomCourse } from './symptom-course';

const SIX_MONTHS = { startDate: '2026-07-10', endDate: '2027-01-09' };

describe('buildSymptomCourse', () => {
  it('starts the comparison at the first entry of a diary that is younger than the range', () => {
    const entries = buildDailyEntries('2026-12-01', 40);

    const { comparison } = buildSymptomCourse(entries, 'symptomScore', SIX_MONTHS);

    expect(comparison?.earlier.range.startDate).toBe('2026-12-01');
  });

  it('has no comparison when the last 14 days of the range are unlogged', () => {
    const entries = buildDailyEntries('2026-08-01', 60);

    expect(buildSymptomCourse(entries, 'symptomScore', SIX_MONTHS).comparison).toBeNull();
  });
});
