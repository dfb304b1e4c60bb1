import { type DateRange, isDateInRange, type LocalDate } from '../dates';
import { compareDlqiTotals, type DlqiChange, type DlqiResponse } from '../dlqi';
import type { DailyEntry, HighImpactSite } from '../entries';
import {
  compareFirstAndLastPeriods,
  extractSeries,
  listFlareDates,
  type PeriodComparison,
  type Series,
  type SeriesName,
} from '../statistics';
import { calculateDiaryAdherence, type DiaryAdherence } from './diary-adherence';
import { getRunDlqiRange } from './dlqi-suggestion';
import { JOINT_QUESTIONS } from './program';
import type { ProgramRun } from './program-run';
import { getElapsedRange } from './run-calendar';

interface SeriesResult {
  name: SeriesName;
  series: Series;
  /** The first against the last two weeks. */
  comparison: PeriodComparison | null;
}

export interface RunResults {
  range: DateRange;
  adherence: DiaryAdherence;
  flareDates: LocalDate[];
  symptomScore: SeriesResult;
  skinScore: SeriesResult;
  jointPain: SeriesResult;
  dlqiResponses: DlqiResponse[];
  /** From the first response to the last. Null unless they are from different dates. */
  dlqiChange: DlqiChange | null;
  bodySurfaceArea: Series;
  siteAnswers: { date: LocalDate; sites: HighImpactSite[] }[];
  /** The joint questions that were answered at least once. */
  jointAnswers: SeriesResult[];
  sideEffects: { date: LocalDate; text: string }[];
}

function calculateDlqiChange(responses: readonly DlqiResponse[]): DlqiChange | null {
  const first = responses.at(0);
  const last = responses.at(-1);
  if (!first || !last || first.date === last.date) return null;
  return compareDlqiTotals(first.total, last.total);
}

/** Both lists of `records` are oldest first. Records from outside the run are ignored. */
export function calculateRunResults(
  run: ProgramRun,
  records: { entries: readonly DailyEntry[]; dlqiResponses: readonly DlqiResponse[] },
  today: LocalDate,
): RunResults {
  const range = getElapsedRange(run, today);
  const dlqiRange = getRunDlqiRange(run);
  const entries = records.entries.filter(({ date }) => isDateInRange(date, range));
  const dlqiResponses = records.dlqiResponses.filter(({ date }) => isDateInRange(date, dlqiRange));
  const entryDates = entries.map(({ date }) => date);

  function summarizeSeries(name: SeriesName): SeriesResult {
    const series = extractSeries(entries, name);
    return { name, series, comparison: compareFirstAndLastPeriods(series, range) };
  }

  return {
    range,
    adherence: calculateDiaryAdherence(run, entryDates, today),
    flareDates: listFlareDates(entries),
    symptomScore: summarizeSeries('symptomScore'),
    skinScore: summarizeSeries('skinScore'),
    jointPain: summarizeSeries('jointPain'),
    dlqiResponses,
    dlqiChange: calculateDlqiChange(dlqiResponses),
    bodySurfaceArea: extractSeries(entries, 'bodySurfaceAreaPercent'),
    siteAnswers: entries.flatMap(({ date, highImpactSites }) =>
      highImpactSites === null ? [] : [{ date, sites: highImpactSites }],
    ),
    jointAnswers: JOINT_QUESTIONS.map(summarizeSeries).filter(({ series }) => series.length > 0),
    sideEffects: entries.flatMap(({ date, sideEffects }) =>
      sideEffects === null ? [] : [{ date, text: sideEffects }],
    ),
  };
}
