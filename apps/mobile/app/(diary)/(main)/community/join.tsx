import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useTranslation } from '@/hooks/use-translation';

const SECTIONS = [
  {
    title: 'publicTitle',
    rows: [
      { key: 'public.profile', icon: 'person-outline' },
      { key: 'public.tips', icon: 'chatbubble-outline' },
    ],
  },
  {
    title: 'privateTitle',
    rows: [
      { key: 'private.diary', icon: 'lock-closed-outline' },
      { key: 'private.email', icon: 'mail-outline' },
    ],
  },
] as const;

export default function CommunityInvitationScreen(): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  return (
    <Screen
      title={t('invitation.title')}
      footer={
        <Button
          label={t('common:continue')}
          onPress={() => router.navigate('/community/profile')}
        />
      }
    >
      <Column gap="sm" align="center">
        <IconTile icon="people-outline" size={72} />
        <AppText role="heading" variant="heading" align="center">
          {t('invitation.headline')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('invitation.intro')}
        </AppText>
      </Column>
      {SECTIONS.map(({ title, rows }) => (
        <Section key={title} title={t(`invitation.${title}`)}>
          <ListCard>
            {rows.map(({ key, icon }) => (
              <ListRow
                key={key}
                icon={icon}
                title={t(`invitation.${key}.title`)}
                subtitle={t(`invitation.${key}.subtitle`)}
              />
            ))}
          </ListCard>
        </Section>
      ))}
      <Notice message={t('invitation.reversible')} />
    </Screen>
  );
}
