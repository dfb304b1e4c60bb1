import type { DiaryTables } from '@psolace/core/backup';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useReminderPermission } from '@/hooks/reminders/use-reminder-permission';
import { useAdapters } from '@/hooks/use-adapters';
import { useAnnouncement } from '@/hooks/use-announcement';

export function RestoredScreen({ tables }: { tables: DiaryTables }): ReactNode {
  const { t } = useTranslation('backup', { keyPrefix: 'restore.restored' });
  const hasReminders =
    tables.profiles.some((profile) => profile.reminderTime !== null) ||
    tables.treatments.some((treatment) => treatment.reminderEnabled);
  useAnnouncement(t('title'));
  return (
    <Screen footer={<Button label={t('action')} onPress={() => router.dismissTo('/')} />}>
      <EmptyState icon="checkmark-circle-outline" title={t('title')} message={t('message')} />
      {hasReminders && <ReminderPermissionNotice />}
    </Screen>
  );
}

/** An export holds the reminder settings, but a new phone has no notification permission yet. */
function ReminderPermissionNotice(): ReactNode {
  const { t } = useTranslation(['backup', 'common']);
  const { linking } = useAdapters();
  const { isGranted, isDenied, requestPermission } = useReminderPermission();
  if (isGranted !== false) return null;
  return (
    <Notice
      icon="notifications-off-outline"
      title={t('restore.reminders.title')}
      message={t('restore.reminders.message')}
      action={
        isDenied
          ? { label: t('common:openSettings'), onPress: linking.openSettings }
          : {
              label: t('restore.reminders.action'),
              onPress: () => requestPermission(() => undefined),
            }
      }
    />
  );
}
