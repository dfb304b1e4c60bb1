import { addMonths, getLaterDate, type LocalDate } from '@psolace/core/dates';

import type { Database } from '@/db/database';
import { hasRecordBetween } from '@/db/repositories/diary-dates';
import { findPreference, savePreference } from '@/db/repositories/key-value';

const DISMISSAL_DATE_KEY = 'backupSuggestionDismissalDate';

/** True once the first record since the last export, or the last dismissal, is a month old. */
export async function isBackupDue(
  database: Database,
  lastExportDate: LocalDate | null,
  today: LocalDate,
): Promise<boolean> {
  const dismissalDate = await findPreference<LocalDate>(database, DISMISSAL_DATE_KEY);
  const afterDate =
    lastExportDate && dismissalDate
      ? getLaterDate(lastExportDate, dismissalDate)
      : (lastExportDate ?? dismissalDate);
  return hasRecordBetween(database, afterDate, addMonths(today, -1));
}

export function dismissBackupSuggestion(database: Database, today: LocalDate): Promise<void> {
  return savePreference(database, DISMISSAL_DATE_KEY, today);
}
