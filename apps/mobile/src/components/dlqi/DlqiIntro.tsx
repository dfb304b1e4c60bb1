import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useTranslation } from '@/hooks/use-translation';

import { DlqiAttribution } from './DlqiAttribution';

const FACTS = [
  { name: 'questions', icon: 'clipboard-outline' },
  { name: 'score', icon: 'speedometer-outline' },
  { name: 'checkUp', icon: 'document-text-outline' },
] as const;

export function DlqiIntro(): ReactNode {
  const { t } = useTranslation('dlqi');
  return (
    <>
      <Card tone="primary" gap="sm">
        <AppText role="heading" variant="title">
          {t('intro.title')}
        </AppText>
        <AppText color="textSecondary">{t('intro.message')}</AppText>
      </Card>
      <ListCard>
        {FACTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`intro.${name}.title`)}
            subtitle={t(`intro.${name}.subtitle`)}
          />
        ))}
      </ListCard>
      <DlqiAttribution />
    </>
  );
}
