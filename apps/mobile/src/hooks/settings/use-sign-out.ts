import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAdapters } from '@/hooks/use-adapters';
import { useApi } from '@/hooks/use-api';
import { signOut } from '@/services/sign-out';

/** Given a password, it signs out only after the server has accepted that password. */
export function useSignOut(): UseMutationResult<void, Error, { password: string } | void> {
  const adapters = useAdapters();
  const api = useApi();
  return useMutation({
    async mutationFn(body) {
      if (body) await api.sendRequest('post', '/account/password/check', { body });
      await signOut(adapters, api);
    },
  });
}
