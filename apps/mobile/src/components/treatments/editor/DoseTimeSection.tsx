import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { ReminderSwitch } from '@/components/reminders/ReminderSwitch';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { TimeField } from '@/components/ui/TimeField';
import { useTreatmentFormContext } from '@/hooks/treatments/use-treatment-form';
import { useTranslation } from '@/hooks/use-translation';

export function DoseTimeSection(): ReactNode {
  const { t } = useTranslation('treatments');
  const { control } = useTreatmentFormContext();
  const { type, dosesPerDay } = useWatch({ control, name: 'schedule' });
  const { field, fieldState } = useController({ control, name: 'doseTimes' });
  const reminderField = useController({ control, name: 'reminderEnabled' }).field;
  const [firstTime, secondTime] = field.value;
  const isTwiceDaily = type === 'daily' && dosesPerDay > 1;

  if (type === null || type === 'asNeeded') return null;
  return (
    <Section title={t('editor.timeSection')}>
      <Card gap="lg">
        <TimeField
          label={t(isTwiceDaily ? 'editor.firstTime' : 'editor.time')}
          value={firstTime}
          onChange={(time) => field.onChange([time, secondTime])}
        />
        {isTwiceDaily && (
          <TimeField
            label={t('editor.secondTime')}
            error={fieldState.error && t('editor.timeOrder')}
            value={secondTime}
            onChange={(time) => field.onChange([firstTime, time])}
          />
        )}
        <ReminderSwitch
          title={t('editor.reminder')}
          subtitle={t('editor.reminderHint')}
          value={reminderField.value}
          onChange={reminderField.onChange}
        />
      </Card>
    </Section>
  );
}
