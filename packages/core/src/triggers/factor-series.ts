import { mean } from 'jstat';

import type { DailyEntry } from '../entries';
import { countOccurrences, toSeriesValue } from '../statistics';
import { TRIGGER_FIELDS, type TriggerFactor } from './trigger-pattern';

/** One element per calendar day; an unlogged day is undefined. */
export type DiaryDays = readonly (DailyEntry | undefined)[];

export interface FactorSeries {
  id: TriggerFactor;
  isRecorded: boolean[];
  /** Each day's difference from the factor's mean, estimated where it is not recorded. */
  deviations: number[];
  /** The factor's mean on its above-average days minus its mean on the other days. */
  contrast: number;
}

const MIN_DAYS_PER_LEVEL = 3;
const MAX_TAG_COUNT = 20;

/** The least-squares weight of each adjacent day when a factor's autocorrelation is about 0.4. */
const ADJACENT_DAY_WEIGHT = 1 / 3;

function buildFactorSeries(id: TriggerFactor, values: (number | null)[]): FactorSeries | null {
  const recordedValues = values.filter((value) => value !== null);
  const average = mean(recordedValues);
  const highValues = recordedValues.filter((value) => value > average);
  const lowValues = recordedValues.filter((value) => value <= average);
  if (Math.min(highValues.length, lowValues.length) < MIN_DAYS_PER_LEVEL) return null;

  const getDeviation = (dayIndex: number): number => (values[dayIndex] ?? average) - average;
  return {
    id,
    isRecorded: values.map((value) => value !== null),
    deviations: values.map((value, dayIndex) =>
      value === null
        ? ADJACENT_DAY_WEIGHT * (getDeviation(dayIndex - 1) + getDeviation(dayIndex + 1))
        : value - average,
    ),
    contrast: mean(highValues) - mean(lowValues),
  };
}

function listMostUsedTags(days: DiaryDays): string[] {
  return countOccurrences(days.flatMap((entry) => entry?.triggerTags ?? []))
    .slice(0, MAX_TAG_COUNT)
    .map(({ value }) => value);
}

/** Returns the fields and tags that vary enough in `days` to be tested. */
export function listFactorSeries(days: DiaryDays): FactorSeries[] {
  const fieldSeries = TRIGGER_FIELDS.map((field) =>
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
