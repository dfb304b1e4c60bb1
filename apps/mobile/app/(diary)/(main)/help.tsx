import type { ReactNode } from 'react';

import { HelplineRow } from '@/components/help/HelplineRow';
import { WarningSign } from '@/components/help/WarningSign';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useTranslation } from '@/hooks/use-translation';

export default function HelpScreen(): ReactNode {
  const { t } = useTranslation('help');

  return (
    <Screen eyebrow={t('eyebrow')} title={t('title')}>
      <AppText color="textSecondary">{t('introduction')}</AppText>
      <Section title={t('sections.immediate')}>
        <ListCard>
          <WarningSign name="skin" icon="body-outline" tone="error" />
          <WarningSign name="breathing" icon="pulse-outline" tone="error" />
          <WarningSign name="overdose" icon="medkit-outline" tone="error" />
          <WarningSign name="selfHarm" icon="heart-outline" tone="error" />
        </ListCard>
        <Notice icon="call-outline" message={t('emergencyNumbers')} />
      </Section>
      <Section title={t('sections.helplines')}>
        <ListCard>
          <HelplineRow name="samaritans" />
          <HelplineRow name="lifeline" />
        </ListCard>
      </Section>
      <Section title={t('sections.sameDay')}>
        <ListCard>
          <WarningSign name="eye" icon="eye-outline" />
          <WarningSign name="joint" icon="hand-left-outline" />
          <WarningSign name="infection" icon="thermometer-outline" />
        </ListCard>
      </Section>
      <AppText variant="secondary" color="textSecondary">
        {t('disclaimer')}
      </AppText>
    </Screen>
  );
}
