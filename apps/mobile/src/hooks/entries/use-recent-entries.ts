import { DAYS_PER_WEEK, getTrailingRange } from '@psolace/core/dates';
import type { DailyEntry } from '@psolace/core/entries';
import type { UseQueryResult } from '@tanstack/react-query';

import { listEntries } from '@/db/repositories/entries';
import { useDiaryQuery } from '@/hooks/use-diary-query';
import { useToday } from '@/hooks/use-today';

/** The entries of the 7 days that end today, oldest first. */
export function useRecentEntries(): UseQueryResult<DailyEntry[]> {
  const range = getTrailingRange(useToday(), DAYS_PER_WEEK);
  return useDiaryQuery(['entries', range], (database) => listEntries(database, range));
}
