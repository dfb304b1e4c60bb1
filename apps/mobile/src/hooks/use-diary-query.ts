import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useId } from 'react';

import type { Database } from '@/db/database';

import { useDiary } from './use-diary';

export const DIARY_QUERY_KEY = ['diary'];

type ReadData<Data> = (database: Database) => Promise<Data>;

interface DiaryQueryOptions {
  enabled?: boolean;
  /** Shows the previous key's data, not the loading state, while a new key loads. */
  keepsPreviousData?: boolean;
}

/**
 * Reads diary data and keeps it current after every `useDiaryMutation`. A screen that is not
 * focused reads nothing until it is, so a save costs only the queries of the visible screen.
 */
export function useDiaryQuery<Data>(
  key: QueryKey,
  readData: ReadData<Data>,
  { enabled, keepsPreviousData }: DiaryQueryOptions = {},
): UseQueryResult<Data> {
  const { database } = useDiary();
  return useQuery({
    queryKey: [...DIARY_QUERY_KEY, ...key],
    queryFn: () => readData(database),
    subscribed: useIsFocused(),
    staleTime: Infinity,
    enabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** Reads diary data once per mount and never from a cache: the initial values of a form. */
export function useDiarySnapshot<Data>(
  key: QueryKey,
  readData: ReadData<Data>,
): UseQueryResult<Data> {
  const { database } = useDiary();
  return useQuery({
    queryKey: ['snapshot', useId(), ...key],
    queryFn: () => readData(database),
    staleTime: 'static',
    gcTime: 0,
  });
}
