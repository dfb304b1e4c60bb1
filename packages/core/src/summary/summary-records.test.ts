import { describe, expect, it } from 'vitest';

import { buildDlqiResponse } from '../../test/dlqi';
import { buildDailyEntry } from '../../test/entries';
import { buildBodyPoint, buildPhoto } from '../../test/photos';
import { buildSummaryRecords } from '../../test/summary';
import { buildDose, buildTreatment } from '../../test/treatments';
import { hasSummaryRecords, type SummaryRecords } from './summary-records';

const TREATMENT = buildTreatment();

describe('hasSummaryRecords', () => {
  it.each<[string, Partial<SummaryRecords>]>([
    ['an entry', { entries: [buildDailyEntry()] }],
    ['a note', { notes: [{ id: '1', source: 'note', date: '2027-01-01', text: 'Note' }] }],
    ['a DLQI response', { dlqiResponses: [buildDlqiResponse()] }],
    ['a dose', { doses: [buildDose(TREATMENT)] }],
    ['a photo', { photos: [{ photo: buildPhoto(), bodyPoint: buildBodyPoint() }] }],
  ])('is true with only %s', (_name, records) => {
    expect(hasSummaryRecords(buildSummaryRecords(records))).toBe(true);
  });

  it('is false with only a dose that was due in the range and taken before it', () => {
    const doses = [buildDose(TREATMENT, { date: '2026-11-14', dueDate: '2026-11-15' })];

    expect(hasSummaryRecords(buildSummaryRecords({ treatments: [TREATMENT], doses }))).toBe(false);
  });
});
