import {
  BODY_REGIONS,
  calculateSkinScore,
  calculateSymptomScore,
  type DailyEntry,
  type Symptom,
  SYMPTOMS,
} from '../entries';
import type { Series, SeriesPoint } from './series';

export const SYMPTOM_SERIES_NAMES = ['symptomScore', 'skinScore', ...SYMPTOMS] as const;
export const WELLBEING_SERIES_NAMES = ['mood', 'stress', 'sleepHours', 'sleepQuality'] as const;
export const LIFESTYLE_SERIES_NAMES = ['alcoholUnits', 'exerciseMinutes', 'smoked'] as const;
export const PROGRAM_SERIES_NAMES = [
  'bodySurfaceAreaPercent',
  ...BODY_REGIONS,
  'highImpactSites',
  'morningStiffnessMinutes',
  'fatigue',
  'dactylitis',
  'heelPain',
  'lowBackPain',
  'treatmentTaken',
] as const;

export type SymptomSeriesName = (typeof SYMPTOM_SERIES_NAMES)[number];

/** The answers that can be charted. A body region stands for its handprint count. */
export type FactorSeriesName = (
  typeof WELLBEING_SERIES_NAMES | typeof LIFESTYLE_SERIES_NAMES | typeof PROGRAM_SERIES_NAMES
)[number];

/** The answers that are optional fields of an entry. */
type AnswerSeriesName = Extract<FactorSeriesName, keyof DailyEntry>;

export type SeriesName = SymptomSeriesName | AnswerSeriesName;

export type ChartSeriesName = SymptomSeriesName | FactorSeriesName;

/** The entry fields that the symptom series and the flare rule read. */
export type SymptomEntry = Pick<DailyEntry, 'date' | Symptom | 'jointSwelling'>;

type SeriesEntry = SymptomEntry & Partial<Pick<DailyEntry, AnswerSeriesName>>;

/** Maps yes to 1, no to 0 and a multiple choice to its number of selections. */
export function toSeriesValue(answer: DailyEntry[AnswerSeriesName]): number | null {
  if (answer === null || typeof answer === 'number') return answer;
  return Array.isArray(answer) ? answer.length : Number(answer);
}

function getSeriesValue(entry: SeriesEntry, name: SeriesName): number | null {
  if (name === 'symptomScore') return calculateSymptomScore(entry);
  if (name === 'skinScore') return calculateSkinScore(entry);
  return toSeriesValue(entry[name] ?? null);
}

/** Returns one point for each of `entries` (oldest first) that has a value for `name`. */
export function extractSeries(entries: readonly SeriesEntry[], name: SeriesName): Series {
  const series: SeriesPoint[] = [];
  for (const entry of entries) {
    const value = getSeriesValue(entry, name);
    if (value !== null) series.push({ date: entry.date, value });
  }
  return series;
}
