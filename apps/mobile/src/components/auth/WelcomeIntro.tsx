import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { BrandMark } from '@/components/ui/BrandMark';
import { Column } from '@/components/ui/Column';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { useTranslation } from '@/hooks/use-translation';

const BENEFITS = [
  { name: 'log', icon: 'time-outline' },
  { name: 'summary', icon: 'document-text-outline' },
  { name: 'privacy', icon: 'lock-closed-outline' },
] as const;

export function WelcomeIntro({ hasSessionEnded }: { hasSessionEnded: boolean }): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  return (
    <Column gap="md">
      <Row gap="md">
        <BrandMark size={40} />
        <AppText variant="heading">{t('common:appName')}</AppText>
      </Row>
      <AppText role="heading" variant="title">
        {t(hasSessionEnded ? 'welcome.sessionEndedTitle' : 'welcome.headline')}
      </AppText>
      {hasSessionEnded ? (
        <AppText color="textSecondary">{t('welcome.sessionEndedMessage')}</AppText>
      ) : (
        BENEFITS.map(({ name, icon }) => (
          <Row key={name} gap="md">
            <IconTile icon={icon} size={36} />
            <AppText>{t(`welcome.benefits.${name}`)}</AppText>
          </Row>
        ))
      )}
    </Column>
  );
}
