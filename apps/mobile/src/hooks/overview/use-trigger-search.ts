import { getTrailingRange } from '@psolace/core/dates';
import { LIFESTYLE_FIELDS } from '@psolace/core/entries';
import {
  findTriggerPatterns,
  TRIGGER_WINDOW_DAYS,
  type TriggerEntry,
  type TriggerPattern,
} from '@psolace/core/triggers';
import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { listTriggerEntries } from '@/db/repositories/entry-series';
import { useDiaryQuery } from '@/hooks/use-diary-query';
import { useToday } from '@/hooks/use-today';

import { useIsChartLoading } from './use-chart-queries';

interface TriggerSearchResult {
  entries: TriggerEntry[];
  patterns: TriggerPattern[];
  /** The number of searched entries that hold at least one factor. */
  answeredDayCount: number;
}

function hasFactorAnswer(entry: TriggerEntry): boolean {
  return entry.triggerTags.length > 0 || LIFESTYLE_FIELDS.some((field) => entry[field] !== null);
}

/** True once the screen is focused, its charts have loaded, and rendering them has finished. */
function useAreChartsDrawn(): boolean {
  const isFocused = useIsFocused();
  const isChartLoading = useIsChartLoading();
  const [isIdle, setIsIdle] = useState(false);

  useEffect(() => {
    if (!isFocused || isChartLoading) return;
    const callbackId = requestIdleCallback(() => setIsIdle(true));
    return () => {
      cancelIdleCallback(callbackId);
      setIsIdle(false);
    };
  }, [isFocused, isChartLoading]);

  return isIdle;
}

/** The search blocks the JavaScript thread, so it waits for the charts. */
export function useTriggerSearch(): UseQueryResult<TriggerSearchResult> {
  const range = getTrailingRange(useToday(), TRIGGER_WINDOW_DAYS);
  return useDiaryQuery(
    ['triggers', range],
    async (database) => {
      const entries = await listTriggerEntries(database, range);
      return {
        entries,
        patterns: findTriggerPatterns(entries),
        answeredDayCount: entries.filter(hasFactorAnswer).length,
      };
    },
    { enabled: useAreChartsDrawn() },
  );
}
