import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useAdapters } from '@/hooks/use-adapters';
import { useDiary } from '@/hooks/use-diary';
import type {
  DiaryStorage,
  TransferControls,
  TransferProgress,
} from '@/services/backup/photo-transfer';

export interface Transfer<Result> {
  isRunning: boolean;
  /** Null until the first photo is done. */
  progress: TransferProgress | null;
  result: Result | null;
  error: Error | null;
  startTransfer: () => void;
  cancelTransfer: () => void;
}

/** Runs a long operation with progress. Leaving the screen cancels it. */
export function useTransfer<Result>(
  runTransfer: (storage: DiaryStorage, controls: TransferControls) => Promise<Result | null>,
): Transfer<Result> {
  const { fileSystem } = useAdapters();
  const { database, userId } = useDiary();
  const [progress, setProgress] = useState<TransferProgress | null>(null);
  // Set while a transfer runs. `isPending` follows a render later, too late for a double tap.
  const abortController = useRef<AbortController>(null);

  const mutation = useMutation({
    async mutationFn(signal: AbortSignal) {
      try {
        return await runTransfer(
          { database, fileSystem, userId },
          { signal, onProgress: setProgress },
        );
      } catch (error) {
        if (signal.aborted) return null;
        throw error;
      } finally {
        abortController.current = null;
      }
    },
    onMutate: () => setProgress(null),
  });

  function startTransfer(): void {
    if (abortController.current) return;
    abortController.current = new AbortController();
    mutation.mutate(abortController.current.signal);
  }

  useEffect(() => () => abortController.current?.abort(), []);

  return {
    isRunning: mutation.isPending,
    progress,
    result: mutation.data ?? null,
    error: mutation.error,
    startTransfer,
    cancelTransfer: () => abortController.current?.abort(),
  };
}
