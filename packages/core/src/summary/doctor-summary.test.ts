import { describe, expect, it } from 'vitest';

import { buildDlqiResponse } from '../../test/dlqi';
import { buildBodyPoint, buildPhoto } from '../../test/photos';
import { buildProgramRun } from '../../test/programs';
import { buildSummary, type RecordOverrides } from '../../test/summary';
import { SUMMARY_SECTIONS } from './summary-options';

const PATTERN = { lagDays: 2, effectSize: 1, sampleSize: 40 };
const RECORDS: RecordOverrides = {
  answerTotals: {
    stress: { answeredDayCount: 2, sum: 14 },
    alcoholUnits: { answeredDayCount: 2, sum: 6 },
  },
  notes: [{ id: '1', source: 'note', date: '2027-01-01', text: 'Private thought' }],
  dlqiResponses: ['2026-11-20', '2026-12-10', '2027-01-05'].map((date) =>
    buildDlqiResponse({ date }),
  ),
  triggerPatterns: [
    { ...PATTERN, source: 'field', factor: 'stress' },
    { ...PATTERN, source: 'field', factor: 'alcoholUnits' },
    { ...PATTERN, source: 'tag', factor: 'late shift' },
  ],
};

describe('buildDoctorSummary sections', () => {
  it.each([
    ['mood', 'stress'],
    ['lifestyle', 'alcoholUnits'],
    ['lifestyle', 'late shift'],
    ['notes', 'Private thought'],
    ['notes', '"noteCount":1'],
    ['dlqiAnswers', '"answers"'],
  ])('holds the data of %s (%s) only when that section is on', (expectedSection, text) => {
    const sectionsWithText = SUMMARY_SECTIONS.filter((section) =>
      JSON.stringify(buildSummary(RECORDS, { sections: [section] })).includes(text),
    );

    expect(sectionsWithText).toEqual([expectedSection]);
  });

  it('leaves the DLQI answers out by default', () => {
    expect(buildSummary(RECORDS).dlqiAnswers).toEqual([]);
  });

  it('holds the answers of the first and the latest DLQI', () => {
    const { dlqiAnswers } = buildSummary(RECORDS, { sections: ['dlqiAnswers'] });

    expect(dlqiAnswers).toMatchObject([{ date: '2026-11-20' }, { date: '2027-01-05' }]);
  });

  it('averages an answer over the days that have it', () => {
    expect(buildSummary(RECORDS).wellbeing).toMatchObject([{ name: 'stress', mean: 7 }]);
  });
});

describe('buildDoctorSummary details', () => {
  it('uses the display name without a full name', () => {
    expect(buildSummary().patient.name).toBe('Sam');
  });

  it('skips a blank topic', () => {
    expect(buildSummary({}, { topics: ['Itch', null, 'Knee'] }).topics).toEqual(['Itch', 'Knee']);
  });
});

describe('buildDoctorSummary programs', () => {
  const programRuns = [
    { ...buildProgramRun({ startDate: '2027-01-06' }), entryDates: ['2027-01-06'] },
  ];

  it('calculates diary adherence over the whole run', () => {
    const range = { startDate: '2027-01-09', endDate: '2027-01-09' };

    const { programs } = buildSummary({ range, programRuns });

    expect(programs[0]?.adherence).toEqual({ loggedDayCount: 1, elapsedDayCount: 4, percent: 25 });
  });

  it('omits a run that started after the range', () => {
    const range = { startDate: '2027-01-01', endDate: '2027-01-05' };

    expect(buildSummary({ range, programRuns }).programs).toEqual([]);
  });
});

describe('buildDoctorSummary photos', () => {
  const elbow = buildBodyPoint();
  const privatePoint = buildBodyPoint({ label: 'Groin', isPrivate: true });
  const photos = [elbow, privatePoint, elbow].map((bodyPoint) => ({
    bodyPoint,
    photo: buildPhoto(),
  }));
  const photoIds = photos.map(({ photo }) => photo.id);

  it('holds no photo that the user did not choose', () => {
    expect(buildSummary({ photos }).photoGroups).toEqual([]);
  });

  it('holds no chosen photo from outside the range', () => {
    const range = { startDate: '2020-01-01', endDate: '2020-01-31' };

    expect(buildSummary({ range, photos }, { photoIds }).photoGroups).toEqual([]);
  });

  it('groups the chosen photos by body point in date order, not in order of choice', () => {
    const { photoGroups } = buildSummary({ photos }, { photoIds: photoIds.toReversed() });

    expect(photoGroups.map((group) => group.photos.map(({ id }) => id))).toEqual([
      [photoIds[0], photoIds[2]],
      [photoIds[1]],
    ]);
  });

  it('removes the label of a private point', () => {
    expect(buildSummary({ photos }, { photoIds }).photoGroups[1]?.bodyPoint.label).toBeNull();
  });
});
