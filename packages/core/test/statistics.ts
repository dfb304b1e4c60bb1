import { addDays, type LocalDate } from '../src/dates';
import type { Series } from '../src/statistics';

/** Builds a series of consecutive days from `startDate`. A null leaves its day out. */
export function buildSeries(startDate: LocalDate, values: readonly (number | null)[]): Series {
  return values.flatMap((value, dayIndex) =>
    value === null ? [] : { date: addDays(startDate, dayIndex), value },
  );
}

export function repeatValue<Value>(value: Value, count: number): Value[] {
  return new Array<Value>(count).fill(value);
}
