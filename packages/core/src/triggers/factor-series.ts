import { LIFESTYLE_FIELDS } from '../entries';
import { calculateAverage, countOccurrences, toSeriesValue } from '../statistics';
import type { TriggerEntry, TriggerFactor } from './trigger-pattern';

/** One element per calendar day; an unlogged day is undefined. */
export type DiaryDays = readonly (TriggerEntry | undefined)[];

export interface FactorSeries {
  id: TriggerFactor;
  isRecorded: boolean[];
  /** Each day's difference from the factor's local mean, estimated where it is not recorded. */
  deviations: number[];
  /** The factor's mean on its above-average days minus its mean on the other days. */
  contrast: number;
}

const MIN_DAYS_PER_LEVEL = 3;
const MAX_TAG_COUNT = 20;
const LOCAL_MEAN_RADIUS_DAYS = 21;

/** The least-squares weight of each adjacent day when a factor's autocorrelation is about 0.4. */
const ADJACENT_DAY_WEIGHT = 1 / 3;

function calculateLocalSums(values: number[]): number[] {
  let total = 0;
  const sums = values.map((value) => (total += value));
  return values.map((_, dayIndex) => {
    const lastIndex = Math.min(dayIndex + LOCAL_MEAN_RADIUS_DAYS, values.length - 1);
    return (sums[lastIndex] ?? 0) - (sums[dayIndex - LOCAL_MEAN_RADIUS_DAYS - 1] ?? 0);
  });
}

/** A change over months, such as a season, can coincide with a change of the symptoms by chance. */
function subtractLocalMean(values: (number | null)[]): (number | null)[] {
  const sums = calculateLocalSums(values.map((value) => value ?? 0));
  const counts = calculateLocalSums(values.map((value) => (value === null ? 0 : 1)));
  return values.map((value, dayIndex) =>
    value === null ? null : value - (sums[dayIndex] ?? 0) / (counts[dayIndex] ?? 1),
  );
}

function imputeDeviations(deviations: (number | null)[]): number[] {
  return deviations.map(
    (deviation, dayIndex) =>
      deviation ??
      ADJACENT_DAY_WEIGHT * ((deviations[dayIndex - 1] ?? 0) + (deviations[dayIndex + 1] ?? 0)),
  );
}

function buildFactorSeries(id: TriggerFactor, values: (number | null)[]): FactorSeries | null {
  const recordedValues = values.filter((value) => value !== null);
  const average = calculateAverage(recordedValues);
  const highValues = recordedValues.filter((value) => value > average);
  const lowValues = recordedValues.filter((value) => value <= average);
  if (Math.min(highValues.length, lowValues.length) < MIN_DAYS_PER_LEVEL) return null;

  return {
    id,
    isRecorded: values.map((value) => value !== null),
    deviations: imputeDeviations(subtractLocalMean(values)),
    contrast: calculateAverage(highValues) - calculateAverage(lowValues),
  };
}

function listMostUsedTags(days: DiaryDays): string[] {
  return countOccurrences(days.flatMap((entry) => entry?.triggerTags ?? []))
    .slice(0, MAX_TAG_COUNT)
    .map(({ value }) => value);
}

/** Returns the fields and tags that vary enough in `days` to be tested. */
export function listFactorSeries(days: DiaryDays): FactorSeries[] {
  const fieldSeries = LIFESTYLE_FIELDS.map((field) =>
    buildFactorSeries(
      { source: 'field', factor: field },
      days.map((entry) => (entry ? toSeriesValue(entry[field]) : null)),
    ),
  );
  const tagSeries = listMostUsedTags(days).map((tag) =>
    buildFactorSeries(
      { source: 'tag', factor: tag },
      days.map((entry) => (entry ? Number(entry.triggerTags.includes(tag)) : null)),
    ),
  );
  return [...fieldSeries, ...tagSeries].filter((series) => series !== null);
}
