import type { ReactNode } from 'react';

import { Section } from '@/components/ui/Section';
import { useProfile, useUpdateProfile } from '@/hooks/use-profile';
import { useTranslation } from '@/hooks/use-translation';

import { ReminderField } from './ReminderField';

export function ReminderSettings(): ReactNode {
  const { t } = useTranslation('reminders');
  const profile = useProfile();
  const updateMutation = useUpdateProfile();
  return (
    <Section title={t('title')}>
      <ReminderField
        time={profile.reminderTime}
        onChange={(reminderTime) => updateMutation.mutate({ reminderTime })}
      />
    </Section>
  );
}
