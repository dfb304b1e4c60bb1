import { toLocalDate } from '@psolace/core/dates';
import { useEffect } from 'react';

import { useAdapters } from '@/hooks/use-adapters';
import { useDiary } from '@/hooks/use-diary';
import { useDiaryMutation } from '@/hooks/use-diary-mutation';
import { useToday } from '@/hooks/use-today';
import {
  commitRestore,
  discardStagedRestore,
  type StagedRestore,
  stageRestore,
} from '@/services/backup/restore-diary';
import { getDeviceSettingKey } from '@/services/device-settings';

import { type Transfer, useTransfer } from './use-transfer';

interface Restore {
  /** Picks a file and validates it. */
  staging: Transfer<StagedRestore>;
  commitStatus: 'idle' | 'pending' | 'success' | 'error';
  error: Error | null;
  confirmRestore: (stagedRestore: StagedRestore) => void;
}

export function useRestore(): Restore {
  const { deviceStorage, fileSystem } = useAdapters();
  const { userId } = useDiary();
  const today = useToday();

  const commitMutation = useDiaryMutation(
    async (database, stagedRestore: StagedRestore) => {
      await commitRestore({ database, fileSystem, userId }, stagedRestore, today);
      if (!stagedRestore.isDiaryEmpty) return;
      // The restored file holds the whole diary. The restore has succeeded even if this write fails.
      const exportDate = toLocalDate(new Date(stagedRestore.document.exportedAt));
      await deviceStorage
        .setItem(getDeviceSettingKey(userId, 'lastExportDate'), exportDate)
        .catch(() => undefined);
    },
    { hasInlineError: true },
  );
  const staging = useTransfer(async (storage, controls) => {
    commitMutation.reset();
    const file = await fileSystem.pickFile();
    return file && stageRestore(storage, { file, today }, controls);
  });

  useEffect(() => () => void discardStagedRestore(fileSystem), [fileSystem]);

  return {
    staging,
    commitStatus: commitMutation.status,
    error: staging.error ?? commitMutation.error,
    confirmRestore: commitMutation.mutate,
  };
}
