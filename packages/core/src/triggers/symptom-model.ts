import { DAYS_PER_WEEK } from '../dates';
import { calculateSymptomScore } from '../entries';
import type { DiaryDays, FactorSeries } from './factor-series';

// Both constants are fixed: estimates from a few weeks of entries are biased low, which leaves
// autocorrelation in the residuals and raises the false positive rate.

/** The share of a day's severity that carries over to the next day: an AR(1) coefficient. */
const PERSISTENCE = 0.85;
/** The variance of the rating error, as a share of the severity's variance. */
const RATING_VARIANCE = 0.055;

/** Regression columns with one row per logged day, all passed through the same whitening filter. */
export interface SymptomModel {
  scores: number[];
  /** A linear trend and one level per weekday. */
  calendarControls: number[][];
  /** Returns the course that the score would take if `series` moved it after `lagDays`. */
  buildExposure: (series: FactorSeries, lagDays: number) => number[];
}

interface FilterStep {
  dayIndex: number;
  /** The persistence over the days since the previous logged day. */
  decay: number;
  gain: number;
  errorDeviation: number;
}

/** Returns the Kalman filter's coefficients, which depend only on which days are logged. */
function listFilterSteps(days: DiaryDays): FilterStep[] {
  let previousDayIndex = -Infinity;
  let variance = 0;
  return days.flatMap((entry, dayIndex) => {
    if (!entry) return [];
    const decay = PERSISTENCE ** (dayIndex - previousDayIndex);
    const predictedVariance = decay ** 2 * variance + 1 - decay ** 2;
    const errorVariance = predictedVariance + RATING_VARIANCE;
    const gain = predictedVariance / errorVariance;
    variance = (1 - gain) * predictedVariance;
    previousDayIndex = dayIndex;
    return { dayIndex, decay, gain, errorDeviation: Math.sqrt(errorVariance) };
  });
}

/** Returns, for each logged day, the part of its value that earlier days did not predict. */
function whitenValues(steps: FilterStep[], dailyValues: number[]): number[] {
  let level = 0;
  return steps.map(({ dayIndex, decay, gain, errorDeviation }) => {
    const predictionError = (dailyValues[dayIndex] ?? 0) - decay * level;
    level = decay * level + gain * predictionError;
    return predictionError / errorDeviation;
  });
}

function accumulateEffect(deviations: number[], lagDays: number): number[] {
  let effect = 0;
  return deviations.map((_, dayIndex) => {
    if (dayIndex >= lagDays) effect = PERSISTENCE * effect + (deviations[dayIndex - lagDays] ?? 0);
    return effect;
  });
}

export function buildSymptomModel(days: DiaryDays): SymptomModel {
  const steps = listFilterSteps(days);
  const scores = days.map((entry) => (entry ? calculateSymptomScore(entry) : 0));
  const trend = days.map((_, dayIndex) => dayIndex / days.length);
  const weekdayIndicators = Array.from({ length: DAYS_PER_WEEK }, (_, weekday) =>
    days.map((_, dayIndex) => Number(dayIndex % DAYS_PER_WEEK === weekday)),
  );
  return {
    scores: whitenValues(steps, scores),
    calendarControls: [trend, ...weekdayIndicators].map((values) => whitenValues(steps, values)),
    buildExposure: ({ deviations }, lagDays) =>
      whitenValues(steps, accumulateEffect(deviations, lagDays)),
  };
}
