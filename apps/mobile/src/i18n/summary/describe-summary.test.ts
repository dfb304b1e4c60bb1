import { buildDlqiResponse } from '@psolace/core/testing/dlqi';
import {
  buildDailyEntries,
  buildDailyEntry,
  buildSymptomRatings,
} from '@psolace/core/testing/entries';
import { buildProgramRun } from '@psolace/core/testing/programs';
import { buildSummary, type RecordOverrides } from '@psolace/core/testing/summary';
import { buildDose, buildTreatment } from '@psolace/core/testing/treatments';

import { describeSummary } from './describe-summary';
import type { SummaryBlock } from './summary-document';

function describeRecords(records: RecordOverrides) {
  return describeSummary(buildSummary(records));
}

function getFirstPageText(records: RecordOverrides): string {
  return JSON.stringify(describeRecords(records).firstPageBlocks);
}

function getFirstCell(blocks: SummaryBlock[], column: string) {
  const table = blocks.find((block) => block.type === 'table');
  return table?.rows.slice()[0]?.cells[table.columns.indexOf(column)];
}

function getDoseCell(records: RecordOverrides) {
  return getFirstCell(describeRecords(records).firstPageBlocks, 'Doses taken');
}

describe('describeSummary figures', () => {
  it('compares the first and the last 14 days', () => {
    const entries = buildDailyEntries('2026-11-15', 56, (index) =>
      buildSymptomRatings(index < 14 ? 5 : 2),
    );

    expect(describeRecords({ entries }).figures[0]?.value).toBe('5.0 → 2.0');
  });

  it('gives the average when the two periods would overlap', () => {
    const entries = buildDailyEntries('2026-12-20', 21, () => buildSymptomRatings(3));

    expect(describeRecords({ entries }).figures[0]).toEqual({
      value: '3.0',
      label: 'Average score, 0–10',
    });
  });

  it('gives the DLQI totals with their bands', () => {
    const dlqiResponses = [16, 12, 7].map((total) => buildDlqiResponse({ total }));

    expect(describeRecords({ dlqiResponses }).figures).toMatchObject([
      { value: '16 → 7', detail: 'Very large effect → Moderate effect' },
    ]);
  });

  it('credits the DLQI beside its score', () => {
    const { figureFootnote } = describeRecords({ dlqiResponses: [buildDlqiResponse()] });

    expect(figureFootnote).toMatch(/Finlay and Khan.*adapted/);
  });
});

describe('describeSummary treatments', () => {
  it('tells skipped doses from unrecorded ones', () => {
    const treatment = buildTreatment({ startDate: '2027-01-05' });
    const doses = [
      buildDose(treatment),
      buildDose(treatment, { date: '2027-01-06', status: 'skipped' }),
    ];

    expect(getDoseCell({ treatments: [treatment], doses })).toEqual({
      text: '1 of 4',
      detail: '1 skipped, 2 not recorded',
    });
  });

  it('names the first counted day of a treatment that began before its records', () => {
    const treatment = { ...buildTreatment({ startDate: '2027-01-04' }), startDate: '2025-01-01' };

    expect(getDoseCell({ treatments: [treatment] })?.detail).toMatch(/counted from (4 Jan|Jan 4)/);
  });

  it('gives an as-needed treatment no number of due doses', () => {
    const treatment = buildTreatment({ schedule: { type: 'asNeeded' } });
    const doses = [buildDose(treatment, { dueDate: null })];

    expect(getDoseCell({ treatments: [treatment], doses })).toEqual({ text: '1' });
  });

  it('keeps every continuing treatment on page 1', () => {
    const treatments = Array.from({ length: 6 }, () => buildTreatment());

    expect(getFirstPageText({ treatments }).match(/Evening cream/g)).toHaveLength(6);
  });

  it('gives the dosage and schedule of a continuing treatment that has no row on page 1', () => {
    const treatments = [
      ...Array.from({ length: 4 }, () => buildTreatment()),
      buildTreatment({ name: 'Tablets', dosage: '30 mg', startDate: '2020-01-01' }),
    ];

    expect(getFirstPageText({ treatments })).toContain('Tablets (30 mg · Once a day)');
  });

  it('qualifies a side effect whose other possible cause is in another table', () => {
    const { detailBlocks } = describeRecords({
      treatments: Array.from({ length: 5 }, () =>
        buildTreatment({ stopDate: '2027-01-06', stopReason: 'improved' }),
      ),
      entries: [buildDailyEntry({ date: '2027-01-06', sideEffects: 'Nausea' })],
    });

    expect(detailBlocks[0]?.footnote).toMatch(/listed for every treatment in use/);
  });

  it('moves ended treatments beyond the fourth to a later page', () => {
    const treatments = Array.from({ length: 5 }, () =>
      buildTreatment({ stopDate: '2027-01-06', stopReason: 'improved' }),
    );

    expect(describeRecords({ treatments }).detailBlocks).toMatchObject([
      { title: 'More treatments', rows: [{}] },
    ]);
  });
});

describe('describeSummary findings', () => {
  it('labels adherence as diary adherence, with the days logged', () => {
    const run = buildProgramRun({ type: 'my_psoriasis', startDate: '2027-01-06' });

    expect(getFirstPageText({ programRuns: [{ ...run, entryDates: ['2027-01-06'] }] })).toContain(
      'My psoriasis, day 4 of 56: diary adherence 25% (1 of 4 days logged).',
    );
  });

  it.each([
    [{ bodySurfaceAreaPercent: 4.5 }, /Affected area: 4.5% on/],
    [{ highImpactSites: [] }, /High-impact sites on [^:]+: none/],
  ])('puts the answer %j on page 1', (answer, expectedText) => {
    expect(getFirstPageText({ entries: [buildDailyEntry(answer)] })).toMatch(expectedText);
  });

  it.each([
    ['morningStiffnessMinutes', 60, 'Morning stiffness: 30 min on average, over 2 days.'],
    ['nailChanges', 1, 'Nail changes on 1 day.'],
  ])('puts the total of %s on page 1', (name, sum, expectedText) => {
    const answerTotals = { [name]: { answeredDayCount: 2, sum } };

    expect(getFirstPageText({ entries: [buildDailyEntry()], answerTotals })).toContain(
      expectedText,
    );
  });

  it('gives no peak date for a symptom that was always 0', () => {
    const { firstPageBlocks } = describeRecords({ entries: [buildDailyEntry({ redness: 0 })] });

    expect(getFirstCell(firstPageBlocks, 'Peak')).toEqual({ text: '0', detail: null });
  });

  it('gives a yes/no answer as a share of the answered days', () => {
    const answerTotals = { smoked: { answeredDayCount: 4, sum: 1 } };

    expect(JSON.stringify(describeRecords({ answerTotals }).detailBlocks)).toContain(
      '{"text":"25%","detail":"on 1 day"}',
    );
  });

  it('mentions no question that was never answered', () => {
    expect(getFirstPageText({ entries: [buildDailyEntry()] })).not.toMatch(/area|sites|stiffness/);
  });

  it('gives the reason of a flare episode', () => {
    const { detailBlocks } = describeRecords({
      entries: [buildDailyEntry({ jointSwelling: true })],
    });

    expect(getFirstCell(detailBlocks, 'Reason')).toEqual({ text: 'Joint swelling' });
  });
});
