import type { ReminderSources } from '@psolace/core/reminders';

import { useDiaryQuery } from '@/hooks/use-diary-query';
import { useToday } from '@/hooks/use-today';
import { loadReminderSources } from '@/services/reminders';

/** Undefined while it loads. The result keeps its identity across writes that do not change it. */
export function useReminderSources(): ReminderSources | undefined {
  const today = useToday();
  const query = useDiaryQuery(['reminderSources', today], (database) =>
    loadReminderSources(database, today),
  );
  return query.data;
}
