import type { ReactNode } from 'react';

import { IntroCard } from '@/components/settings/IntroCard';
import { TopicText } from '@/components/settings/TopicText';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { useTranslation } from '@/hooks/use-translation';

const TOPICS = [
  { name: 'phone', icon: 'phone-portrait-outline' },
  { name: 'server', icon: 'server-outline' },
  { name: 'community', icon: 'people-outline' },
  { name: 'backups', icon: 'cloud-offline-outline' },
  { name: 'sharing', icon: 'share-outline' },
  { name: 'deletion', icon: 'trash-outline' },
] as const;

export default function PrivacyScreen(): ReactNode {
  const { t } = useTranslation('privacy');
  return (
    <Screen title={t('title')}>
      <IntroCard icon="shield-checkmark-outline" title={t('heading')} message={t('intro')} />
      <ListCard>
        {TOPICS.map(({ name, icon }) => (
          <TopicText
            key={name}
            icon={icon}
            title={t(`topics.${name}.title`)}
            text={t(`topics.${name}.text`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
