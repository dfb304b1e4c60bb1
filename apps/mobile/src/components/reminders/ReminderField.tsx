import type { LocalTime } from '@psolace/core/dates';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { TimeField } from '@/components/ui/TimeField';
import { useTranslation } from '@/hooks/use-translation';

import { ReminderSwitch } from './ReminderSwitch';

const DEFAULT_TIME = '20:00';

interface ReminderFieldProps {
  /** Null while the reminder is off. */
  time: LocalTime | null;
  onChange: (time: LocalTime | null) => void;
}

/** The diary reminder's switch and time. */
export function ReminderField({ time, onChange }: ReminderFieldProps): ReactNode {
  const { t } = useTranslation('reminders');
  const enabledTime = time ?? DEFAULT_TIME;
  return (
    <Card>
      <ReminderSwitch
        title={t('diary.title')}
        subtitle={t('diary.subtitle')}
        value={time !== null}
        onChange={(isOn) => onChange(isOn ? enabledTime : null)}
      >
        <Divider />
        <TimeField
          label={t('diary.time')}
          hint={t('diary.privacyHint')}
          value={enabledTime}
          onChange={onChange}
        />
      </ReminderSwitch>
    </Card>
  );
}
