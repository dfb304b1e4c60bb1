import type { Diagnosis } from '@psolace/core/profile';
import {
  type UseInfiniteQueryResult,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { PublicProfile } from '@/api/types';
import { useApi } from '@/hooks/use-api';

import { COMMUNITY_QUERY_KEY, useCommunityList, useCommunityMutation } from './use-community-data';

export function usePublicProfiles(
  diagnosis: Diagnosis | undefined,
): UseInfiniteQueryResult<PublicProfile[]> {
  return useCommunityList([...COMMUNITY_QUERY_KEY, 'profiles', diagnosis], (api, cursor) =>
    api.sendRequest('get', '/profiles', { query: { cursor, diagnosis } }),
  );
}

export function usePublicProfile(id: string): UseQueryResult<PublicProfile> {
  const api = useApi();
  return useQuery({
    queryKey: [...COMMUNITY_QUERY_KEY, 'profile', id],
    queryFn: () => api.sendRequest('get', '/profiles/{id}', { path: { id } }),
  });
}

export function useReportProfile(id: string): UseMutationResult<void, Error, void> {
  return useCommunityMutation((api) =>
    api.sendRequest('post', '/profiles/{id}/report', { path: { id } }),
  );
}
