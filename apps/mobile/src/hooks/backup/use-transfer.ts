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
  const abortController = useRef<AbortController>(null);

  const mutation = useMutation({
    async mutationFn() {
      abortController.current = new AbortController();
      const { signal } = abortController.current;
      try {
        return await runTransfer(
          { database, fileSystem, userId },
          { signal, onProgress: setProgress },
        );
      } catch (error) {
        if (signal.aborted) return null;
        throw error;
      }
    },
    onMutate: () => setProgress(null),
  });

  useEffect(() => () => abortController.current?.abort(), []);

  return {
    isRunning: mutation.isPending,
    progress,
    result: mutation.data ?? null,
    error: mutation.error,
    startTransfer: mutation.mutate,
    cancelTransfer: () => abortController.current?.abort(),
  };
}
