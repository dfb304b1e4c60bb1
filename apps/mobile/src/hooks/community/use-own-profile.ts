import {
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { OwnProfile, ProfileInput } from '@/api/types';
import { useApi } from '@/hooks/use-api';
import { useDiary } from '@/hooks/use-diary';
import { fetchOwnProfile, readPublishedFlag, saveOwnProfile } from '@/services/community-profile';

import { useCommunityMutation } from './use-community-data';

const OWN_PROFILE_QUERY_KEY = ['own-profile'];
const STALE_TIME_MS = 60_000;

/** The data is null until the user first publishes. */
export function useOwnProfile(): UseQueryResult<OwnProfile | null> {
  const api = useApi();
  const { database } = useDiary();
  return useQuery({
    queryKey: OWN_PROFILE_QUERY_KEY,
    queryFn: () => fetchOwnProfile(api, database),
    staleTime: STALE_TIME_MS,
  });
}

/** Uses the stored flag until the server answers. Undefined until either is read. */
export function useIsProfilePublished(): boolean | undefined {
  const { database } = useDiary();
  const { data: profile } = useOwnProfile();
  const { data: storedFlag } = useQuery({
    queryKey: ['published-flag'],
    queryFn: () => readPublishedFlag(database),
    staleTime: 'static',
  });
  return profile === undefined ? storedFlag : profile?.published === true;
}

export function useSaveOwnProfile(): UseMutationResult<void, Error, ProfileInput> {
  const { database } = useDiary();
  const queryClient = useQueryClient();
  return useCommunityMutation(async (api, input: ProfileInput) => {
    const profile = await saveOwnProfile(api, database, input);
    await queryClient.cancelQueries({ queryKey: OWN_PROFILE_QUERY_KEY });
    queryClient.setQueryData(OWN_PROFILE_QUERY_KEY, profile);
  });
}
