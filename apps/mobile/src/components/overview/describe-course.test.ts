import { getTrailingRange } from '@psolace/core/dates';
import { buildSymptomCourse } from '@psolace/core/overview';
import type { SymptomSeriesName } from '@psolace/core/statistics';
import { buildDailyEntries, buildSymptomRatings } from '@psolace/core/testing/entries';

import { describeCourse, describeSkinAndJoints } from './describe-course';

/** Builds a course that is rated 5 in its first 14 days and `laterRating` after them. */
function buildCourse(name: SymptomSeriesName, laterRating: number, dayCount = 56) {
  const range = getTrailingRange('2027-01-09', dayCount);
  const entries = buildDailyEntries(range.startDate, dayCount, (dayIndex) =>
    buildSymptomRatings(dayIndex < 14 ? 5 : laterRating),
  );
  return buildSymptomCourse(entries, name, range);
}

describe('describeCourse', () => {
  it.each([
    [4, 'Itching is better than 8\u00A0weeks\u00A0ago'],
    [5, 'Itching is steady'],
    [6, 'Itching is worse than 8\u00A0weeks\u00A0ago'],
  ])('describes a change from 5 to %d as "%s"', (laterRating, expectedTitle) => {
    expect(describeCourse(buildCourse('itching', laterRating))).toBe(expectedTitle);
  });

  it('only names a course that is too short for a comparison', () => {
    expect(describeCourse(buildCourse('symptomScore', 0, 27))).toBe('Symptom score');
  });

  it.each([
    [184, '6\u00A0months\u00A0ago'],
    [1096, '3\u00A0years\u00A0ago'],
  ])('dates the start of %d days as "%s"', (dayCount, expectedText) => {
    expect(describeCourse(buildCourse('itching', 1, dayCount))).toContain(expectedText);
  });
});

describe('describeSkinAndJoints', () => {
  it.each([
    [5, 5, 'Your skin and joints are steady'],
    [2, 5, 'Your skin is calmer than 8\u00A0weeks\u00A0ago'],
    [5, 8, 'Joint pain is worse than 8\u00A0weeks\u00A0ago'],
    [2, 8, 'Your skin is calmer than 8\u00A0weeks\u00A0ago, but joint pain is worse'],
  ])('describes skin at %d and joints at %d as "%s"', (skinRating, jointRating, expectedTitle) => {
    const title = describeSkinAndJoints(
      buildCourse('skinScore', skinRating),
      buildCourse('jointPain', jointRating),
    );

    expect(title).toBe(expectedTitle);
  });
});
