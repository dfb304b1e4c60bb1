import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import type { ApiSession } from '@/api/types';
import { useAdapters } from '@/hooks/use-adapters';
import { useApi } from '@/hooks/use-api';
import { finishPendingErase } from '@/services/account-deletion';
import { type EndedSessionStatus, setEndedSessionStatus, startSession } from '@/services/session';

export interface Credentials {
  email: string;
  password: string;
}

function useSessionMutation<Body>(
  requestSession: (api: ApiClient, body: Body) => Promise<ApiSession>,
): UseMutationResult<void, Error, Body> {
  const adapters = useAdapters();
  const api = useApi();
  return useMutation({
    async mutationFn(body: Body) {
      const session = await requestSession(api, body);
      await finishPendingErase(adapters, session.user.id);
      await startSession(adapters, session);
    },
  });
}

export function useSignUp(): UseMutationResult<void, Error, Credentials> {
  return useSessionMutation((api, body) => api.sendRequest('post', '/auth/signup', { body }));
}

export function usePasswordSignIn(): UseMutationResult<void, Error, Credentials> {
  return useSessionMutation((api, body) => api.sendRequest('post', '/auth/login', { body }));
}

/** Signs in with a code or, in a session, confirms its address. */
export function useVerifyCode(): UseMutationResult<void, Error, { email: string; code: string }> {
  return useSessionMutation((api, body) => api.sendRequest('post', '/auth/verify', { body }));
}

export function useRequestCode(): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (email: string) => api.sendRequest('post', '/auth/code', { body: { email } }),
  });
}

/** Moves an ended session to its diary (`diaryOnly`) or back to Welcome (`expired`). */
export function useSetEndedSessionStatus(): UseMutationResult<void, Error, EndedSessionStatus> {
  const adapters = useAdapters();
  return useMutation({ mutationFn: (status) => setEndedSessionStatus(adapters, status) });
}
