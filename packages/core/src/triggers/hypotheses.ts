import type { DiaryDays, FactorSeries } from './factor-series';
import type { TriggerFactor, TriggerField } from './trigger-pattern';

/** "This factor moves the symptom score `lagDays` later." */
export interface Hypothesis {
  series: FactorSeries;
  lagDays: number;
  sampleSize: number;
  /** The hypothesis's share of the significance level, relative to the other hypotheses. */
  weight: number;
}

const MAX_SHORT_LAG_DAYS = 7;
const SHORT_LAG_MIN_SAMPLE_SIZE = 14;
const LONG_LAG_MIN_SAMPLE_SIZE = 56;

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

const SHORT_LAGS = listIntegers(0, MAX_SHORT_LAG_DAYS);

/** The delays over a week after which each factor is reported to provoke a flare. */
const LONG_LAGS = new Map([
  ['stress', listIntegers(8, 28)],
  ['skin injury', listIntegers(10, 14)],
  ['sunburn', listIntegers(10, 14)],
  ['new medicine', listIntegers(14, 21)],
  ['infection', listIntegers(14, 42)],
]);

/** The share of a hypothesis's weight spent on "more of it raises the score". */
const POSITIVE_EFFECT_SHARES: Record<TriggerField, number> = {
  stress: 1,
  sleepHours: 0.2,
  sleepQuality: 0.2,
  alcoholUnits: 1,
  exerciseMinutes: 0.5,
  smoked: 1,
};

/** Returns 0 for a direction that is never reported, such as alcohol lowering the score. */
export function getDirectionShare(id: TriggerFactor, direction: number): number {
  const positiveShare = id.source === 'field' ? POSITIVE_EFFECT_SHARES[id.factor] : 1;
  return direction > 0 ? positiveShare : 1 - positiveShare;
}

function getLagWeight(lagDays: number): number {
  if (lagDays > MAX_SHORT_LAG_DAYS) return 0.25;
  return lagDays >= 1 && lagDays <= 3 ? 3 : 1;
}

function getMinSampleSize(lagDays: number): number {
  return lagDays > MAX_SHORT_LAG_DAYS ? LONG_LAG_MIN_SAMPLE_SIZE : SHORT_LAG_MIN_SAMPLE_SIZE;
}

function countPairedDays(days: DiaryDays, { isRecorded }: FactorSeries, lagDays: number): number {
  let pairCount = 0;
  for (let dayIndex = lagDays; dayIndex < days.length; dayIndex += 1) {
    if (days[dayIndex] && isRecorded[dayIndex - lagDays]) pairCount += 1;
  }
  return pairCount;
}

/** Returns a hypothesis for each delay that `days` is long enough to test. */
export function listHypotheses(days: DiaryDays, series: FactorSeries): Hypothesis[] {
  return [...SHORT_LAGS, ...(LONG_LAGS.get(series.id.factor) ?? [])]
    .map((lagDays) => ({
      series,
      lagDays,
      sampleSize: countPairedDays(days, series, lagDays),
      weight: getLagWeight(lagDays),
    }))
    .filter(({ lagDays, sampleSize }) => sampleSize >= getMinSampleSize(lagDays));
}
