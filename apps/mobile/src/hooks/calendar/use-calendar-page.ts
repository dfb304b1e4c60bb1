import { type CalendarUnit, getCalendarRange } from '@psolace/core/calendar';
import type { DateRange, LocalDate } from '@psolace/core/dates';
import type { SymptomEntry } from '@psolace/core/statistics';
import type { UseQueryResult } from '@tanstack/react-query';

import { listSymptomEntries } from '@/db/repositories/entry-series';
import { useDiaryQuery } from '@/hooks/use-diary-query';

interface CalendarPage {
  unit: CalendarUnit;
  range: DateRange;
  entries: SymptomEntry[];
}

/** Reads the month or the year that contains `date`. */
export function useCalendarPage(date: LocalDate, unit: CalendarUnit): UseQueryResult<CalendarPage> {
  const range = getCalendarRange(date, unit);
  return useDiaryQuery(
    ['calendar', range],
    async (database) => ({ unit, range, entries: await listSymptomEntries(database, range) }),
    { keepsPreviousData: true },
  );
}
