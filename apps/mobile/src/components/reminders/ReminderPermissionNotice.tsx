import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { ReminderPermissionState } from '@/hooks/reminders/use-reminder-permission';
import { useAdapters } from '@/hooks/use-adapters';
import { useTranslation } from '@/hooks/use-translation';

/** Explains a missing permission. It offers the system's prompt, or its settings after a refusal. */
export function ReminderPermissionNotice({
  isDenied,
  requestPermission,
}: ReminderPermissionState): ReactNode {
  const { t } = useTranslation(['reminders', 'common']);
  const { linking } = useAdapters();
  return (
    <Notice
      title={t('permission.title')}
      message={t(isDenied ? 'permission.denied' : 'permission.undetermined')}
      action={
        isDenied
          ? { label: t('common:openSettings'), onPress: linking.openSettings }
          : { label: t('permission.request'), onPress: requestPermission }
      }
    />
  );
}
