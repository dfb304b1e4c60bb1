import {
  type UseInfiniteQueryResult,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import type { BlockedUser } from '@/api/types';

import { updateCachedTips } from './tip-cache';
import { COMMUNITY_QUERY_KEY, useCommunityList, useCommunityMutation } from './use-community-data';

export function useBlockedUsers(): UseInfiniteQueryResult<BlockedUser[]> {
  return useCommunityList([...COMMUNITY_QUERY_KEY, 'blocks'], (api, cursor) =>
    api.sendRequest('get', '/blocks', { query: { cursor } }),
  );
}

export function useBlockUser(id: string): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useCommunityMutation(async (api) => {
    await api.sendRequest('put', '/blocks/{id}', { path: { id } });
    updateCachedTips(queryClient, (tips) => tips.filter((tip) => tip.authorId !== id));
  });
}

export function useUnblockUser(): UseMutationResult<void, Error, string> {
  return useCommunityMutation((api, id: string) =>
    api.sendRequest('delete', '/blocks/{id}', { path: { id } }),
  );
}
