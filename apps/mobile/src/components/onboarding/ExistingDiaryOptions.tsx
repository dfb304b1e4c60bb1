import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

export function ExistingDiaryOptions(): ReactNode {
  const { t } = useTranslation('onboarding');
  return (
    <Section title={t('existingDiary')}>
      <ListCard>
        <ListRow
          icon="download-outline"
          title={t('restore.title')}
          subtitle={t('restore.subtitle')}
          onPress={() => router.push('/restore')}
        />
      </ListCard>
    </Section>
  );
}
