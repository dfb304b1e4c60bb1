import type { LocalDate } from '@psolace/core/dates';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { countDiaryRows, type DiaryTotals } from '@/db/repositories/diary-totals';
import { savePreference } from '@/db/repositories/key-value';
import { useAdapters } from '@/hooks/use-adapters';
import { useDiaryMutation } from '@/hooks/use-diary-mutation';
import { useDiaryQuery } from '@/hooks/use-diary-query';
import { usePreference } from '@/hooks/use-preference';
import { useToday } from '@/hooks/use-today';
import { LAST_EXPORT_DATE_KEY } from '@/services/backup/backup-suggestion';
import { exportDiary, type ExportFile } from '@/services/backup/export-diary';

import { type Transfer, useTransfer } from './use-transfer';

export function useDiaryTotals(): UseQueryResult<DiaryTotals> {
  return useDiaryQuery(['diaryTotals'], countDiaryRows);
}

/** Null without an export, and undefined while it loads. */
export function useLastExportDate(): LocalDate | null | undefined {
  const [date] = usePreference<LocalDate | null>(LAST_EXPORT_DATE_KEY, null);
  return date;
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
  const { sharing } = useAdapters();
  const today = useToday();
  return useDiaryMutation(
    async (database, { uri }: ExportFile) => {
      await sharing.shareFile(uri, { mimeType: 'application/zip', dialogTitle: t('export.share') });
      await savePreference(database, LAST_EXPORT_DATE_KEY, today);
    },
    { hasInlineError: true },
  );
}
