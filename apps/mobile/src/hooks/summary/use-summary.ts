import {
  buildDoctorSummary,
  type DoctorSummary,
  hasSummaryRecords,
  type SummaryOptions,
  type SummaryRecords,
} from '@psolace/core/summary';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAdapters } from '@/hooks/use-adapters';
import { useDiary } from '@/hooks/use-diary';
import { useDiaryQuery } from '@/hooks/use-diary-query';
import { useProfile } from '@/hooks/use-profile';
import { useToday } from '@/hooks/use-today';
import { shareSummary } from '@/services/summary/share-summary';
import { loadSummaryRecords, type SummaryPeriod } from '@/services/summary/summary-records';

export function useSummaryRecords(period: SummaryPeriod): UseQueryResult<SummaryRecords> {
  const today = useToday();
  return useDiaryQuery(['summaryRecords', period, today], (database) =>
    loadSummaryRecords(database, period, today),
  );
}

/** Returns null while an input is loading, and when the range holds no record. */
export function useDoctorSummary(
  records?: SummaryRecords,
  options?: SummaryOptions,
): DoctorSummary | null {
  const profile = useProfile();
  const today = useToday();
  return useMemo(
    () =>
      records && options && hasSummaryRecords(records)
        ? buildDoctorSummary(records, options, profile, today)
        : null,
    [records, options, profile, today],
  );
}

export function useShareSummary(): UseMutationResult<void, Error, DoctorSummary> {
  const adapters = useAdapters();
  const { userId } = useDiary();
  return useMutation({ mutationFn: (summary) => shareSummary(adapters, userId, summary) });
}
