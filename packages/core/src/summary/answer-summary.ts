import { JOINT_QUESTIONS } from '../programs';
import { LIFESTYLE_SERIES_NAMES, WELLBEING_SERIES_NAMES } from '../statistics';

export const SUMMARY_ANSWER_NAMES = [
  ...JOINT_QUESTIONS,
  ...WELLBEING_SERIES_NAMES,
  ...LIFESTYLE_SERIES_NAMES,
  'nailChanges',
] as const;
type AnswerName = (typeof SUMMARY_ANSWER_NAMES)[number];

interface AnswerTotal {
  answeredDayCount: number;
  /** For a yes/no question, the number of days with yes. */
  sum: number;
}

export type AnswerTotals = Partial<Record<AnswerName, AnswerTotal>>;

export interface AnswerSummary<Name extends AnswerName> extends AnswerTotal {
  name: Name;
  mean: number;
}

/** Returns a summary of each of `names` that was answered at least once. */
export function summarizeAnswers<Name extends AnswerName>(
  totals: AnswerTotals,
  names: readonly Name[],
): AnswerSummary<Name>[] {
  return names.flatMap((name) => {
    const { answeredDayCount = 0, sum = 0 } = totals[name] ?? {};
    return answeredDayCount === 0
      ? []
      : { name, answeredDayCount, sum, mean: sum / answeredDayCount };
  });
}
