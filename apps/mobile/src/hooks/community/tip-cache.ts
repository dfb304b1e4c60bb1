import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { Tip } from '@/api/types';

import { COMMUNITY_QUERY_KEY, flattenPages, type Page } from './use-community-data';

export const TIPS_QUERY_KEY = [...COMMUNITY_QUERY_KEY, 'tips'];

export function findCachedTip(queryClient: QueryClient, id: string): Tip | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Tip>>>({ queryKey: TIPS_QUERY_KEY })
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find((tip) => tip.id === id);
}

/** Applies a confirmed change to every loaded list, without waiting for them to be read again. */
export function updateCachedTips(
  queryClient: QueryClient,
  updateTips: (tips: Tip[]) => Tip[],
): void {
  queryClient.setQueriesData<InfiniteData<Page<Tip>>>(
    { queryKey: TIPS_QUERY_KEY },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: updateTips(page.items) })),
      },
  );
}
