import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { RequestErrorNotice } from '@/components/ui/RequestErrorNotice';
import { Section } from '@/components/ui/Section';
import { useSignOut } from '@/hooks/settings/use-sign-out';
import { useTranslation } from '@/hooks/use-translation';
import { useSessionStore } from '@/store/session';

export function ExistingDiaryOptions(): ReactNode {
  const { t } = useTranslation('onboarding');
  const email = useSessionStore((session) => session.user?.email);
  const signOutMutation = useSignOut();
  return (
    <Section title={t('existingDiary')}>
      <ListCard>
        <ListRow
          icon="download-outline"
          title={t('restore.title')}
          subtitle={t('restore.subtitle')}
          onPress={() => router.push('/restore')}
        />
        <ListRow
          icon="swap-horizontal-outline"
          title={t('switchAccount')}
          subtitle={email && t('signedInAs', { email })}
          onPress={signOutMutation.mutate}
        />
      </ListCard>
      <RequestErrorNotice error={signOutMutation.error} onRetry={signOutMutation.mutate} />
    </Section>
  );
}
