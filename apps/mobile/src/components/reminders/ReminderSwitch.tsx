import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Column';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useReminderPermission } from '@/hooks/reminders/use-reminder-permission';
import { useAdapters } from '@/hooks/use-adapters';

interface ReminderSwitchProps {
  title: string;
  subtitle: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  /** Shown under the switch while it is on. */
  children?: ReactNode;
}

/** A switch that asks for the notification permission, and shows as off without it. */
export function ReminderSwitch({
  value,
  onChange,
  children,
  ...rowProps
}: ReminderSwitchProps): ReactNode {
  const { t } = useTranslation(['reminders', 'common']);
  const { linking } = useAdapters();
  const { isGranted, isDenied, requestPermission } = useReminderPermission();
  const isOn = value && isGranted === true;

  return (
    <Column gap="md">
      <SwitchRow
        {...rowProps}
        icon={isDenied ? 'notifications-off-outline' : 'notifications-outline'}
        value={isOn}
        onChange={() => (isOn ? onChange(false) : requestPermission(() => onChange(true)))}
      />
      {isOn && children}
      {isDenied && (
        <Notice
          title={t('denied.title')}
          message={t('denied.message')}
          action={{ label: t('common:openSettings'), onPress: linking.openSettings }}
        />
      )}
    </Column>
  );
}
