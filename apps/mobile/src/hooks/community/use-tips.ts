import {
  type UseInfiniteQueryResult,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import { getApiErrorCode } from '@/api/api-error';
import type { ApiClient } from '@/api/client';
import type { Tip } from '@/api/types';

import { TIPS_QUERY_KEY, updateCachedTips } from './tip-cache';
import { useCommunityList, useCommunityMutation } from './use-community-data';

export function useTips(authorId?: string): UseInfiniteQueryResult<Tip[]> {
  return useCommunityList([...TIPS_QUERY_KEY, authorId], (api, cursor) =>
    api.sendRequest('get', '/tips', { query: { cursor, authorId } }),
  );
}

function useTipRemoval(
  id: string,
  sendRemoval: (api: ApiClient) => Promise<void>,
): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useCommunityMutation(async (api) => {
    await sendRemoval(api).catch((error: unknown) => {
      // The tip is already deleted, by its author or by an earlier attempt that timed out.
      if (getApiErrorCode(error) !== 'not_found') throw error;
    });
    updateCachedTips(queryClient, (tips) => tips.filter((tip) => tip.id !== id));
  });
}

export function useDeleteTip(id: string): UseMutationResult<void, Error, void> {
  return useTipRemoval(id, (api) => api.sendRequest('delete', '/tips/{id}', { path: { id } }));
}

export function useReportTip(id: string): UseMutationResult<void, Error, void> {
  return useTipRemoval(id, (api) => api.sendRequest('post', '/tips/{id}/report', { path: { id } }));
}
