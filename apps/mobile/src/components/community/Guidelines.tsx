import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { RequestErrorNotice } from '@/components/ui/RequestErrorNotice';
import { Spinner } from '@/components/ui/Spinner';
import { useOperator } from '@/hooks/community/use-operator';
import { useTranslation } from '@/hooks/use-translation';

import { ContactRow } from './ContactRow';

const RULES = [
  { name: 'kindness', icon: 'heart-outline' },
  { name: 'experience', icon: 'medkit-outline' },
  { name: 'advertising', icon: 'pricetag-outline' },
  { name: 'privacy', icon: 'lock-closed-outline' },
] as const;

export function Guidelines(): ReactNode {
  const { t } = useTranslation('community');
  const operatorQuery = useOperator();
  return (
    <>
      <ListCard>
        {RULES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`guidelines.rules.${name}.title`)}
            subtitle={t(`guidelines.rules.${name}.subtitle`)}
          />
        ))}
      </ListCard>
      <Card gap="sm">
        <AppText role="heading" weight="semiBold">
          {t('guidelines.moderation')}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {t('guidelines.enforcement')}
        </AppText>
        {operatorQuery.isPending && <Spinner />}
        {operatorQuery.data && (
          <ContactRow name={t('guidelines.moderators')} email={operatorQuery.data.contactEmail} />
        )}
        <RequestErrorNotice error={operatorQuery.error} onRetry={operatorQuery.refetch} />
      </Card>
    </>
  );
}
