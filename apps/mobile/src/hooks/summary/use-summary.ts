import type { DateRange } from '@psolace/core/dates';
import type { DiaryNote } from '@psolace/core/notes';
import { buildDoctorSummary, type DoctorSummary, type SummaryOptions } from '@psolace/core/summary';
import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { listDiaryNotes } from '@/db/repositories/notes';
import { listPhotosByIds } from '@/db/repositories/photos';
import { useAdapters } from '@/hooks/use-adapters';
import { useDiary } from '@/hooks/use-diary';
import { useDiaryQuery } from '@/hooks/use-diary-query';
import { useProfile } from '@/hooks/use-profile';
import { useToday } from '@/hooks/use-today';
import { shareSummary } from '@/services/summary/share-summary';
import {
  loadSummaryData,
  type SummaryData,
  type SummaryPeriod,
} from '@/services/summary/summary-records';

import { useSummaryOptions } from './use-summary-options';

const SHARE_MUTATION_KEY = ['shareSummary'];

interface SummaryState {
  /** The first read that has failed or is pending, if there is one. */
  query: UseQueryResult;
  data?: SummaryData;
  options?: SummaryOptions;
  /** Null until every read has finished, and when the range holds no record. */
  summary: DoctorSummary | null;
  /** False while `summary` is still that of the previous period or choice of photos. */
  isCurrent: boolean;
}

export function useSummary(period: SummaryPeriod): SummaryState {
  const profile = useProfile();
  const today = useToday();
  const optionsQuery = useSummaryOptions();
  const options = optionsQuery.data;
  const photoIds = options?.photoIds ?? [];
  const photosQuery = useDiaryQuery(
    ['summaryPhotos', photoIds],
    (database) => listPhotosByIds(database, photoIds),
    { keepsPreviousData: true },
  );
  const dataQuery = useDiaryQuery(
    ['summaryData', period, today],
    (database) => loadSummaryData(database, period, today),
    { keepsPreviousData: true },
  );
  const queries = [dataQuery, optionsQuery, photosQuery];
  const { data } = dataQuery;
  const photos = photosQuery.data;

  const summary = useMemo(
    () =>
      data?.hasRecords && options && photos
        ? buildDoctorSummary({ ...data.records, photos }, options, profile, today)
        : null,
    [data, photos, options, profile, today],
  );
  return {
    query: queries.find(({ isSuccess }) => !isSuccess) ?? dataQuery,
    data,
    options,
    summary,
    isCurrent: queries.every((query) => query.isSuccess && !query.isPlaceholderData),
  };
}

/** Reads the first `limit` notes of `range`, or nothing while `limit` is null. */
export function useSummaryNotes(
  range: DateRange,
  limit: number | null,
): UseQueryResult<DiaryNote[]> {
  return useDiaryQuery(
    ['summaryNotes', range, limit],
    (database) => listDiaryNotes(database, range, limit ?? 0),
    { enabled: limit !== null, keepsPreviousData: true },
  );
}

export function useShareSummary(): UseMutationResult<void, Error, DoctorSummary> {
  const adapters = useAdapters();
  const { database, userId } = useDiary();
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationKey: SHARE_MUTATION_KEY,
    async mutationFn(summary: DoctorSummary) {
      const notes = summary.noteCount > 0 ? await listDiaryNotes(database, summary.range) : [];
      await shareSummary(adapters, userId, { ...summary, notes });
    },
  });
  return {
    ...mutation,
    // A second press can arrive before `isPending` has disabled the button.
    mutate(summary) {
      if (!queryClient.isMutating({ mutationKey: SHARE_MUTATION_KEY })) mutation.mutate(summary);
    },
  };
}
