import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';

import { countDiaryRows, type DiaryTotals } from '@/db/repositories/diary-totals';
import { useAdapters } from '@/hooks/use-adapters';
import { useDiary } from '@/hooks/use-diary';
import { useDiaryMutation } from '@/hooks/use-diary-mutation';
import { useDiaryQuery } from '@/hooks/use-diary-query';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import { exportDiary, type ExportFile } from '@/services/backup/export-diary';
import { getDeviceSettingKey } from '@/services/device-settings';

import { type Transfer, useTransfer } from './use-transfer';

export function useDiaryTotals(): UseQueryResult<DiaryTotals> {
  return useDiaryQuery(['diaryTotals'], countDiaryRows);
}

export function useExport(includePrivatePhotos: boolean): Transfer<ExportFile> {
  return useTransfer((storage, controls) => {
    const decimalSeparator = getLocales()[0].decimalSeparator === ',' ? ',' : '.';
    return exportDiary(storage, { includePrivatePhotos, decimalSeparator }, controls);
  });
}

/** The share sheet does not report a cancel, so opening it counts as an export. */
export function useShareExport(): UseMutationResult<void, Error, ExportFile> {
  const { t } = useTranslation('backup');
  const { deviceStorage, sharing } = useAdapters();
  const { userId } = useDiary();
  const today = useToday();
  return useDiaryMutation(
    async (_database, { uri }: ExportFile) => {
      await sharing.shareFile(uri, { mimeType: 'application/zip', dialogTitle: t('export.share') });
      await deviceStorage.setItem(getDeviceSettingKey(userId, 'lastExportDate'), today);
    },
    { hasInlineError: true },
  );
}
