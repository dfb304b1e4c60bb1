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
import { useOnForeground } from '@/hooks/use-on-foreground';

export const COMMUNITY_QUERY_KEY = ['community'];
export const COMMUNITY_STALE_TIME_MS = 60_000;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Reads a paged list. A stale list is read again when the user returns to its screen. */
export function useCommunityList<Item>(
  queryKey: QueryKey,
  fetchPage: (api: ApiClient, cursor: string | undefined) => Promise<Page<Item>>,
): UseInfiniteQueryResult<Item[]> {
  const api = useApi();
  const isFocused = useIsFocused();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(api, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
    subscribed: isFocused,
    staleTime: COMMUNITY_STALE_TIME_MS,
  });
  useOnForeground(() => {
    // Not `query.isStale`: its timer does not run in the background.
    const isStale = Date.now() - query.dataUpdatedAt >= COMMUNITY_STALE_TIME_MS;
    if (isFocused && isStale) void query.refetch();
  });
  return query;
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
