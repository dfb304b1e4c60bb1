import { addMonths, getLaterDate, type LocalDate } from '@psolace/core/dates';

import type { Database } from '@/db/database';
import { hasRecordBetween } from '@/db/repositories/diary-totals';
import { findPreference } from '@/db/repositories/key-value';

export const LAST_EXPORT_DATE_KEY = 'lastExportDate';
export const SUGGESTION_DISMISSAL_DATE_KEY = 'backupSuggestionDismissalDate';

/** True once the first record since the last export, or the last dismissal, is a month old. */
export async function isBackupDue(database: Database, today: LocalDate): Promise<boolean> {
  const [exportDate, dismissalDate] = await Promise.all([
    findPreference<LocalDate>(database, LAST_EXPORT_DATE_KEY),
    findPreference<LocalDate>(database, SUGGESTION_DISMISSAL_DATE_KEY),
  ]);
  const afterDate =
    exportDate && dismissalDate
      ? getLaterDate(exportDate, dismissalDate)
      : (exportDate ?? dismissalDate);
  return hasRecordBetween(database, afterDate, addMonths(today, -1));
}
