import { useCallback, useEffect } from 'react';

import { useAdapters } from '@/hooks/use-adapters';
import { useOnForeground } from '@/hooks/use-on-foreground';
import { useTranslation } from '@/hooks/use-translation';
import { applyReminderPlan } from '@/services/reminders';
import { showSnackbar } from '@/store/snackbar';

import { useReminderPermission } from './use-reminder-permission';
import { useReminderSources } from './use-reminder-sources';

/** Keeps the pending notifications equal to the reminder plan of the open diary. */
export function useReminderSync(): void {
  const { t } = useTranslation('reminders');
  const { reminders } = useAdapters();
  const { isGranted } = useReminderPermission();
  const sources = useReminderSources();

  const syncReminders = useCallback(() => {
    if (sources === undefined || isGranted === undefined) return;
    const update = isGranted ? applyReminderPlan(reminders, sources) : reminders.cancelReminders();
    update.catch(() => showSnackbar({ message: t('error') }));
  }, [reminders, sources, isGranted, t]);

  useEffect(syncReminders, [syncReminders]);
  // The time zone may have changed in the background.
  useOnForeground(syncReminders);
}
