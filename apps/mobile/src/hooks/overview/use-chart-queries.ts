import type { DateRange } from '@psolace/core/dates';
import {
  type ComparisonSelection,
  getDefaultComparison,
  getDefaultPreset,
  getPresetRange,
  type LaggedFactor,
  type RangePreset,
} from '@psolace/core/overview';
import type { Series, SymptomEntry } from '@psolace/core/statistics';
import type { Treatment } from '@psolace/core/treatments';
import { useIsFetching, type UseQueryResult } from '@tanstack/react-query';

import { findFirstEntryDate, listTriggerTags } from '@/db/repositories/entries';
import { countAnswers, getFactorSeries, listSymptomEntries } from '@/db/repositories/entry-series';
import { listTreatments } from '@/db/repositories/treatments';
import { DIARY_QUERY_KEY, useDiaryQuery } from '@/hooks/use-diary-query';
import { useToday } from '@/hooks/use-today';

const CHART_QUERY_KEY = 'charts';

/** The default comparison follows what the user answered in this many latest entries. */
const RECENT_ENTRY_COUNT = 56;

export interface OverviewData {
  preset: RangePreset;
  range: DateRange;
  entries: SymptomEntry[];
  hasEarlierEntries: boolean;
  treatments: Treatment[];
  defaultComparison: ComparisonSelection;
}

/** A null `selectedPreset` stands for the default one, which depends on the age of the diary. */
export function useOverview(selectedPreset: RangePreset | null): UseQueryResult<OverviewData> {
  const today = useToday();
  return useDiaryQuery(
    [CHART_QUERY_KEY, 'overview', selectedPreset, today],
    async (database) => {
      const firstDate = await findFirstEntryDate(database);
      const preset = selectedPreset ?? getDefaultPreset(today, firstDate);
      const range = getPresetRange(preset, today, firstDate);
      const entries = await listSymptomEntries(database, range);
      const recentRange = {
        ...range,
        startDate: entries.at(-RECENT_ENTRY_COUNT)?.date ?? range.startDate,
      };
      return {
        preset,
        range,
        entries,
        hasEarlierEntries: firstDate !== null && firstDate < range.startDate,
        treatments: await listTreatments(database),
        defaultComparison: getDefaultComparison(await countAnswers(database, recentRange)),
      };
    },
    { keepsPreviousData: true },
  );
}

/**
 * Reads the series of `selection` for `range`, with each value moved `lagDays` later. The result
 * repeats both parameters, because it stays on screen while the next one loads.
 */
export function useFactorSeries<Selection extends LaggedFactor>(
  selection: Selection,
  range: DateRange,
): UseQueryResult<{ selection: Selection; range: DateRange; series: Series }> {
  const { source, factor, lagDays } = selection;
  return useDiaryQuery(
    [CHART_QUERY_KEY, source, factor, lagDays, range],
    async (database) => ({
      selection,
      range,
      series: await getFactorSeries(database, selection, range),
    }),
    { keepsPreviousData: true },
  );
}

export function useTagsInRange(range: DateRange): UseQueryResult<string[]> {
  return useDiaryQuery([CHART_QUERY_KEY, 'tags', range], (database) =>
    listTriggerTags(database, range),
  );
}

export function useIsChartLoading(): boolean {
  return useIsFetching({ queryKey: [...DIARY_QUERY_KEY, CHART_QUERY_KEY] }) > 0;
}
