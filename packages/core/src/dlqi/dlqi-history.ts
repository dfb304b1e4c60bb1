import { countDaysBetween, type LocalDate } from '../dates';
import type { Series } from '../statistics';
import { compareDlqiTotals, type DlqiChange } from './dlqi-change';
import type { DlqiResponse } from './dlqi-response';

export interface DlqiResult extends DlqiResponse {
  /** Null for the first response. */
  change: (DlqiChange & { sinceDate: LocalDate }) | null;
}

/** Returns `responses` newest first, each compared with the one completed before it. */
export function buildDlqiHistory(responses: readonly DlqiResponse[]): DlqiResult[] {
  const newestFirst = [...responses].sort(
    (first, second) => Date.parse(second.completedAt) - Date.parse(first.completedAt),
  );
  return newestFirst.map((response, index) => {
    const previous = newestFirst[index + 1];
    const change = previous && {
      ...compareDlqiTotals(previous.total, response.total),
      sinceDate: previous.date,
    };
    return { ...response, change: change ?? null };
  });
}

/** Returns the latest total of each date in `history`, oldest first. */
export function toDlqiSeries(history: readonly DlqiResult[]): Series {
  const totalsByDate = new Map(history.toReversed().map(({ date, total }) => [date, total]));
  return [...totalsByDate]
    .map(([date, value]) => ({ date, value }))
    .sort((first, second) => countDaysBetween(second.date, first.date));
}
