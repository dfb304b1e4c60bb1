import type { LocalDate } from '@psolace/core/dates';

import { useAdapters } from '@/hooks/use-adapters';
import { useDiary } from '@/hooks/use-diary';
import { useDiaryMutation } from '@/hooks/use-diary-mutation';
import { useDiaryQuery } from '@/hooks/use-diary-query';
import { useToday } from '@/hooks/use-today';
import { dismissBackupSuggestion, isBackupDue } from '@/services/backup/backup-suggestion';
import { getDeviceSettingKey } from '@/services/device-settings';

interface BackupStatus {
  lastExportDate: LocalDate | null;
  isDue: boolean;
}

/** Undefined while it loads. */
export function useBackupStatus(): BackupStatus | undefined {
  const { deviceStorage } = useAdapters();
  const { userId } = useDiary();
  const today = useToday();
  const query = useDiaryQuery(['backupStatus', today], async (database) => {
    const lastExportDate = await deviceStorage.getItem(
      getDeviceSettingKey(userId, 'lastExportDate'),
    );
    return { lastExportDate, isDue: await isBackupDue(database, lastExportDate, today) };
  });
  return query.data;
}

export function useDismissBackupSuggestion(): () => void {
  const today = useToday();
  return useDiaryMutation((database) => dismissBackupSuggestion(database, today)).mutate;
}
