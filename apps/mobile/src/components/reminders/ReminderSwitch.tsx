import type { ReactNode } from 'react';

import { Column } from '@/components/ui/Column';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useReminderPermission } from '@/hooks/reminders/use-reminder-permission';

import { ReminderPermissionNotice } from './ReminderPermissionNotice';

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
  const permission = useReminderPermission();
  const isOn = value && permission.isGranted === true;
  // Android reports a permission that was revoked in the system settings as undetermined.
  const isBlocked = permission.isDenied || (value && permission.isGranted === false);

  return (
    <Column gap="md">
      <SwitchRow
        {...rowProps}
        icon={isBlocked ? 'notifications-off-outline' : 'notifications-outline'}
        value={isOn}
        onChange={() =>
          isOn ? onChange(false) : permission.requestPermission(() => onChange(true))
        }
      />
      {isOn && children}
      {isBlocked && <ReminderPermissionNotice {...permission} />}
    </Column>
  );
}
