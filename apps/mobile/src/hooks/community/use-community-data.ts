import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { ApiClient } from '@/api/client';
import { useApi } from '@/hooks/use-api';

export const COMMUNITY_QUERY_KEY = ['community'];

const STALE_TIME_MS = 60_000;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Reads a paged list. A stale list is read again when its screen regains focus. */
export function useCommunityList<Item>(
  queryKey: QueryKey,
  fetchPage: (api: ApiClient, cursor: string | undefined) => Promise<Page<Item>>,
): UseInfiniteQueryResult<Item[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(api, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
    subscribed: useIsFocused(),
    staleTime: STALE_TIME_MS,
  });
}

/** Sends a change, then marks every query under `COMMUNITY_QUERY_KEY` as stale. */
export function useCommunityMutation<Variables = void>(
  sendChange: (api: ApiClient, variables: Variables) => Promise<void>,
): UseMutationResult<void, Error, Variables> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => sendChange(api, variables),
    // Also after an error: a request that timed out may have reached the server.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: COMMUNITY_QUERY_KEY }),
  });
}
