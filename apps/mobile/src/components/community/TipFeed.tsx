import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslation } from '@/hooks/use-translation';

import { HiddenProfileNotice } from './HiddenProfileNotice';
import { TipList } from './TipList';

export function TipFeed(): ReactNode {
  const { t } = useTranslation('community');
  return (
    <TipList
      header={
        <>
          <HiddenProfileNotice />
          <Touchable
            label={t('tips.compose')}
            onPress={() => router.navigate('/community/tips/new')}
          >
            <Card tone="primary">
              <Row gap="md">
                <Icon name="create-outline" />
                <AppText weight="semiBold" color="primary">
                  {t('tips.compose')}
                </AppText>
              </Row>
            </Card>
          </Touchable>
        </>
      }
      emptyState={
        <EmptyState
          icon="chatbubbles-outline"
          title={t('tips.emptyTitle')}
          message={t('tips.emptyMessage')}
        />
      }
    />
  );
}
