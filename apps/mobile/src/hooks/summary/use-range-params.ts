import { type DateRange, localDateSchema } from '@psolace/core/dates';
import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

const rangeSchema = z
  .object({ startDate: localDateSchema, endDate: localDateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate);

/** Returns the route's `startDate` and `endDate`, or null when they are not a valid range. */
export function useRangeParams(): DateRange | null {
  return rangeSchema.safeParse(useLocalSearchParams()).data ?? null;
}
