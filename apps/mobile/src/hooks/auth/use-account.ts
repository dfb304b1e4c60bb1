import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { PasswordChange, Schemas, User } from '@/api/types';
import { useAdapters } from '@/hooks/use-adapters';
import { useApi } from '@/hooks/use-api';
import { startSession } from '@/services/session';
import { useSessionStore } from '@/store/session';

const REQUIREMENTS_QUERY_KEY = ['password-requirements'];

export function useAccount(): UseQueryResult<User> {
  const api = useApi();
  return useQuery({
    queryKey: ['account'],
    queryFn: () => api.sendRequest('get', '/account'),
    gcTime: 0,
  });
}

/** Read on each focus, because confirming a code on another screen changes the answer. */
export function usePasswordRequirements(): UseQueryResult<Schemas['PasswordRequirements']> {
  const api = useApi();
  return useQuery({
    queryKey: REQUIREMENTS_QUERY_KEY,
    queryFn: () => api.sendRequest('get', '/account/password'),
    enabled: useIsFocused(),
    gcTime: 0,
  });
}

export function useSetPassword(): UseMutationResult<void, Error, PasswordChange> {
  const adapters = useAdapters();
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body: PasswordChange) => {
      const user = await api.sendRequest('put', '/account/password', { body });
      const session = useSessionStore.getState();
      if (session.status === 'signedIn' && session.user.id === user.id) {
        await startSession(adapters, { token: session.token, user });
      }
    },
    // A code replaces the current password for a limited time, which may have ended.
    onError: () => void queryClient.invalidateQueries({ queryKey: REQUIREMENTS_QUERY_KEY }),
  });
}
