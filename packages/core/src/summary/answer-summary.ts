import type { DailyEntry } from '../entries';
import type { AnswerSeriesName } from '../statistics';

type ScalarAnswerName = Exclude<AnswerSeriesName, 'highImpactSites'>;

export interface AnswerSummary<Name extends ScalarAnswerName> {
  name: Name;
  answeredDayCount: number;
  /** For a yes/no question, the number of days with yes. */
  sum: number;
  mean: number;
}

/** Returns a summary of each of `names` that was answered at least once. */
export function summarizeAnswers<Name extends ScalarAnswerName>(
  entries: DailyEntry[],
  names: readonly Name[],
): AnswerSummary<Name>[] {
  return names.flatMap((name) => {
    let answeredDayCount = 0;
    let sum = 0;
    for (const entry of entries) {
      if (entry[name] === null) continue;
      answeredDayCount += 1;
      sum += Number(entry[name]);
    }
    return answeredDayCount === 0
      ? []
      : { name, answeredDayCount, sum, mean: sum / answeredDayCount };
  });
}
