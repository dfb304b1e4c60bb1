import type { DateRange, LocalDate } from '../dates';
import {
  calculateSymptomScore,
  getFlareReason,
  type HighImpactSite,
  type JointId,
  type Symptom,
  SYMPTOMS,
} from '../entries';
import { buildSymptomCourse } from '../overview';
import {
  COMPARISON_PERIOD_DAYS,
  countOccurrences,
  extractSeries,
  findFlareEpisodes,
  type FlareEpisode,
  type Occurrence,
  type PeriodComparison,
  type Series,
  type SeriesPoint,
  type SymptomEntry,
} from '../statistics';
import type { EntryFindings, SummaryRecords } from './summary-records';

export interface SymptomStatistics {
  name: Symptom | 'symptomScore';
  mean: number;
  peak: SeriesPoint;
  /** The first against the last 14 days. */
  comparison: PeriodComparison | null;
}

interface SiteSummary {
  /** The date of the latest answer. */
  date: LocalDate;
  currentSites: HighImpactSite[];
  /** Sites that only an earlier answer names. */
  earlierSites: HighImpactSite[];
}

export interface SymptomSummary {
  score: SymptomStatistics;
  ratings: SymptomStatistics[];
  skinSeries: Series;
  jointPainSeries: Series;
  flareDates: LocalDate[];
  flareEpisodes: FlareEpisode[];
  swellingDayCount: number;
  swollenJoints: Occurrence<JointId>[];
  nailChangeDayCount: number;
  bodySurfaceArea: Series;
  highImpactSites: SiteSummary | null;
}

/** One pass without a series: over ten years, building the series is most of the summary's cost. */
function calculateStatistics(
  entries: SymptomEntry[],
  name: SymptomStatistics['name'],
  range: DateRange,
): SymptomStatistics {
  let sum = 0;
  let peak = { date: range.startDate, value: -Infinity };
  for (const entry of entries) {
    const value = name === 'symptomScore' ? calculateSymptomScore(entry) : entry[name];
    sum += value;
    if (value > peak.value) peak = { date: entry.date, value };
  }

  const innerCount = Math.max(0, entries.length - 2 * COMPARISON_PERIOD_DAYS);
  const outerEntries = entries.toSpliced(COMPARISON_PERIOD_DAYS, innerCount);
  const { comparison } = buildSymptomCourse(outerEntries, name, range);
  return { name, mean: sum / entries.length, peak, comparison };
}

function summarizeSites(findings: EntryFindings[]): SiteSummary | null {
  const answeredEntries = findings.filter((entry) => entry.highImpactSites !== null);
  const latestEntry = answeredEntries.at(-1);
  const currentSites = latestEntry?.highImpactSites;
  if (!currentSites) return null;

  const allSites = new Set(answeredEntries.flatMap((entry) => entry.highImpactSites ?? []));
  const earlierSites = [...allSites].filter((site) => !currentSites.includes(site));
  return { date: latestEntry.date, currentSites, earlierSites };
}

/** Returns null without entries. */
export function summarizeSymptoms({
  range,
  entries,
  findings,
  answerTotals,
}: SummaryRecords): SymptomSummary | null {
  if (entries.length === 0) return null;

  const flareEntries = entries.filter((entry) => getFlareReason(entry) !== null);
  return {
    score: calculateStatistics(entries, 'symptomScore', range),
    ratings: SYMPTOMS.map((name) => calculateStatistics(entries, name, range)),
    skinSeries: extractSeries(entries, 'skinScore'),
    jointPainSeries: extractSeries(entries, 'jointPain'),
    flareDates: flareEntries.map(({ date }) => date),
    flareEpisodes: findFlareEpisodes(flareEntries),
    swellingDayCount: flareEntries.filter((entry) => entry.jointSwelling).length,
    swollenJoints: countOccurrences(findings.flatMap(({ swollenJoints }) => swollenJoints)),
    nailChangeDayCount: answerTotals.nailChanges?.sum ?? 0,
    bodySurfaceArea: findings.flatMap(({ date, bodySurfaceAreaPercent: value }) =>
      value === null ? [] : { date, value },
    ),
    highImpactSites: summarizeSites(findings),
  };
}
