import { expect, it } from 'vitest';

import { buildSymptomRatings } from '../../test/entries';
import { compareWithUsualScore } from './usual-score';

it.each([
  [5, 'above'],
  [4, 'near'],
  [3, 'below'],
])('rates a score of %i as "%s" against a mean of 4', (score, expected) => {
  expect(
    compareWithUsualScore(buildSymptomRatings(score), [3, 4, 5].map(buildSymptomRatings)),
  ).toBe(expected);
});

it('makes no comparison with fewer than 3 reference days', () => {
  expect(compareWithUsualScore(buildSymptomRatings(9), [1, 1].map(buildSymptomRatings))).toBe(
    'unknown',
  );
});

it('counts a score of 1.4 as 1 point above a mean of 0.4', () => {
  const reference = { ...buildSymptomRatings(0), itching: 2 };

  expect(
    compareWithUsualScore({ ...reference, itching: 7 }, [reference, reference, reference]),
  ).toBe('above');
});
