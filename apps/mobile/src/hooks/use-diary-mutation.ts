import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

import type { Database } from '@/db/database';
import { showSnackbar } from '@/store/snackbar';

import { useDiary } from './use-diary';
import { DIARY_QUERY_KEY } from './use-diary-query';
import { useTranslation } from './use-translation';

interface DiaryMutationOptions<Variables, Result> {
  /** Runs even when the change unmounts the calling component, unlike a callback of `mutate`. */
  onSuccess?: (result: Result, variables: Variables) => void;
  /** True for a form or sheet that renders `isError` itself. Otherwise a failure shows a snackbar. */
  hasInlineError?: boolean;
}

/**
 * Writes to the diary, then marks every `useDiaryQuery` as stale. While a write is pending,
 * `mutate` ignores a call with the same variables, and with `hasInlineError` every call.
 */
export function useDiaryMutation<Variables = void, Result = void>(
  writeData: (database: Database, variables: Variables) => Promise<Result>,
  { onSuccess, hasInlineError }: DiaryMutationOptions<Variables, Result> = {},
): UseMutationResult<Result, Error, Variables> {
  const { t } = useTranslation();
  const { database } = useDiary();
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationFn: (variables: Variables) => writeData(database, variables),
    onSuccess: async (result, variables) => {
      // Invalidation alone would let a first read that began before the write count as fresh.
      await queryClient.cancelQueries({ queryKey: DIARY_QUERY_KEY });
      const refetchPromise = queryClient.invalidateQueries({ queryKey: DIARY_QUERY_KEY });
      onSuccess?.(result, variables);
      await refetchPromise;
    },
    onError: () => {
      if (!hasInlineError) showSnackbar({ message: t('changeError') });
    },
  });

  // A second press can arrive before `isPending` has disabled the button.
  const pendingCallRef = useRef<{ variables: unknown } | null>(null);
  const { mutateAsync } = mutation;
  const mutate = useCallback(
    (...parameters: Parameters<typeof mutateAsync>): void => {
      const call = { variables: parameters[0] };
      const pendingCall = pendingCallRef.current;
      if (pendingCall && (hasInlineError || pendingCall.variables === call.variables)) return;

      pendingCallRef.current = call;
      const clearCall = (): void => {
        if (pendingCallRef.current === call) pendingCallRef.current = null;
      };
      mutateAsync(...parameters).then(clearCall, clearCall);
    },
    [mutateAsync, hasInlineError],
  );
  return { ...mutation, mutate };
}
