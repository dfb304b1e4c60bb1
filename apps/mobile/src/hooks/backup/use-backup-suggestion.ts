import { savePreference } from '@/db/repositories/key-value';
import { useDiaryMutation } from '@/hooks/use-diary-mutation';
import { useDiaryQuery } from '@/hooks/use-diary-query';
import { useToday } from '@/hooks/use-today';
import { isBackupDue, SUGGESTION_DISMISSAL_DATE_KEY } from '@/services/backup/backup-suggestion';

export function useBackupSuggestion(): { isDue: boolean; dismissSuggestion: () => void } {
  const today = useToday();
  const query = useDiaryQuery(['isBackupDue', today], (database) => isBackupDue(database, today));
  const mutation = useDiaryMutation((database) =>
    savePreference(database, SUGGESTION_DISMISSAL_DATE_KEY, today),
  );
  return { isDue: query.data === true, dismissSuggestion: mutation.mutate };
}
