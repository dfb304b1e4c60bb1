import { planReminders } from '@psolace/core/reminders';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ReminderPermissionNotice } from '@/components/reminders/ReminderPermissionNotice';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useReminderPermission } from '@/hooks/reminders/use-reminder-permission';
import { useReminderSources } from '@/hooks/reminders/use-reminder-sources';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTranslation } from '@/hooks/use-translation';

export function RestoredScreen(): ReactNode {
  const { t } = useTranslation('backup', { keyPrefix: 'restore.restored' });
  // An export holds the reminder settings, but a new phone has no notification permission yet.
  const permission = useReminderPermission();
  const sources = useReminderSources();
  const hasReminders = sources !== undefined && planReminders(sources, new Date()).length > 0;
  useAnnouncement(t('title'));
  return (
    <Screen footer={<Button label={t('action')} onPress={() => router.dismissTo('/')} />}>
      <EmptyState icon="checkmark-circle-outline" title={t('title')} message={t('message')} />
      {hasReminders && permission.isGranted === false && (
        <ReminderPermissionNotice {...permission} />
      )}
    </Screen>
  );
}
