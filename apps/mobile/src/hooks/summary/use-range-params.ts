import { type DateRange, localDateSchema } from '@psolace/core/dates';
import { useLocalSearchParams } from 'expo-router';
import * as v from 'valibot';

const rangeSchema = v.pipe(
  v.object({ startDate: localDateSchema, endDate: localDateSchema }),
  v.check(({ startDate, endDate }) => startDate <= endDate),
);

/** Returns the route's `startDate` and `endDate`, or null when they are not a valid range. */
export function useRangeParams(): DateRange | null {
  const { success, output } = v.safeParse(rangeSchema, useLocalSearchParams());
  return success ? output : null;
}
