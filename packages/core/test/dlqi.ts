import { type DlqiAnswer, type DlqiResponse, scoreDlqiAnswers } from '../src/dlqi';
import { buildStoredRecord } from './records';

/** Spreads `total` evenly over the ten items, with the remainder on the first ones. */
function buildDlqiAnswers(total: number): DlqiAnswer[] {
  return Array.from({ length: 10 }, (_, index) => Math.floor((total + 9 - index) / 10));
}

/** Pass `total` or `answers`: the other and `band` are derived, as is `completedAt` from `date`. */
export function buildDlqiResponse(
  overrides: Partial<Omit<DlqiResponse, 'band'>> = {},
): DlqiResponse {
  const { date = '2027-01-09', total = 10, answers = buildDlqiAnswers(total) } = overrides;
  return {
    ...buildStoredRecord(),
    completedAt: `${date}T12:00:00.000Z`,
    ...overrides,
    date,
    answers,
    ...scoreDlqiAnswers(answers),
  };
}
