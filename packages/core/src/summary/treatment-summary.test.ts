import { describe, expect, it } from 'vitest';

import { buildDailyEntry } from '../../test/entries';
import { buildSummary } from '../../test/summary';
import { buildDose, buildTreatment, buildWeeklySchedule } from '../../test/treatments';
import { listSideEffects } from './treatment-summary';

const STOPPED_TREATMENT = buildTreatment({
  startDate: '2026-12-01',
  stopDate: '2026-12-20',
  stopReason: 'notWorking',
});

describe('summarizeTreatments', () => {
  it('counts a weekly medicine against its due dates only', () => {
    const treatment = buildTreatment({
      startDate: '2026-12-28',
      schedule: buildWeeklySchedule([1]),
    });

    const { treatments } = buildSummary({ treatments: [treatment], doses: [buildDose(treatment)] });

    expect(treatments[0]?.doseCounts).toMatchObject({ scheduledCount: 2, takenCount: 1 });
  });

  it('omits a treatment that was stopped before the range', () => {
    const range = { startDate: '2027-01-01', endDate: '2027-01-09' };

    expect(buildSummary({ range, treatments: [STOPPED_TREATMENT] }).treatments).toEqual([]);
  });

  it('has no end date for a treatment that was stopped after the range', () => {
    const range = { startDate: '2026-12-01', endDate: '2026-12-10' };

    expect(buildSummary({ range, treatments: [STOPPED_TREATMENT] }).treatments).toMatchObject([
      { endDate: null },
    ]);
  });

  it('lists a continuing treatment before a newer one that has ended', () => {
    const treatment = buildTreatment({ startDate: '2020-01-01' });

    const { treatments } = buildSummary({ treatments: [STOPPED_TREATMENT, treatment] });

    expect(treatments).toMatchObject([{ endDate: null }, { endDate: '2026-12-20' }]);
  });

  it('omits side effects from before the treatment started', () => {
    const entries = [
      buildDailyEntry({ date: '2026-11-30', sideEffects: 'Nausea' }),
      buildDailyEntry({ date: '2026-12-01', sideEffects: 'Stinging' }),
    ];

    const { treatments } = buildSummary({ entries, treatments: [STOPPED_TREATMENT] });

    expect(treatments[0]?.sideEffects).toMatchObject([{ text: 'Stinging' }]);
  });
});

describe('listSideEffects', () => {
  it('groups texts that differ only in letter case', () => {
    const sideEffects = listSideEffects([
      buildDailyEntry({ date: '2026-12-01', sideEffects: 'Stinging' }),
      buildDailyEntry({ date: '2026-12-05', sideEffects: 'stinging' }),
    ]);

    expect(sideEffects).toEqual([
      { text: 'Stinging', startDate: '2026-12-01', endDate: '2026-12-05', dayCount: 2 },
    ]);
  });
});
