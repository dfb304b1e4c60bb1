import {
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { OwnProfile, ProfileInput } from '@/api/types';
import { useAdapters } from '@/hooks/use-adapters';
import { useApi } from '@/hooks/use-api';
import { useDiary } from '@/hooks/use-diary';
import {
  fetchOwnProfile,
  type OwnProfileContext,
  readPublishedFlag,
  saveOwnProfile,
} from '@/services/community-profile';

import { COMMUNITY_STALE_TIME_MS, useCommunityMutation } from './use-community-data';

const OWN_PROFILE_QUERY_KEY = ['own-profile'];

function useOwnProfileContext(): OwnProfileContext {
  const { database, userId } = useDiary();
  return { api: useApi(), database, deviceStorage: useAdapters().deviceStorage, userId };
}

/** The data is null until the user first publishes. */
export function useOwnProfile(): UseQueryResult<OwnProfile | null> {
  const context = useOwnProfileContext();
  return useQuery({
    queryKey: OWN_PROFILE_QUERY_KEY,
    queryFn: () => fetchOwnProfile(context),
    staleTime: COMMUNITY_STALE_TIME_MS,
  });
}

/** Uses the stored flag until the server answers. Undefined until either is read. */
export function useIsProfilePublished(): boolean | undefined {
  const context = useOwnProfileContext();
  const { data: profile } = useOwnProfile();
  const { data: storedFlag } = useQuery({
    queryKey: ['published-flag'],
    queryFn: () => readPublishedFlag(context),
    staleTime: 'static',
  });
  return profile === undefined ? storedFlag : profile?.published === true;
}

export function useSaveOwnProfile(): UseMutationResult<void, Error, ProfileInput> {
  const context = useOwnProfileContext();
  const queryClient = useQueryClient();
  return useCommunityMutation(async (_api, input: ProfileInput) => {
    const profile = await saveOwnProfile(context, input);
    await queryClient.cancelQueries({ queryKey: OWN_PROFILE_QUERY_KEY });
    queryClient.setQueryData(OWN_PROFILE_QUERY_KEY, profile);
  });
}
