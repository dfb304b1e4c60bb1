import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { TreatmentList } from '@/components/treatments/TreatmentList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useTreatmentDays } from '@/hooks/treatments/use-treatment-days';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';

export default function TreatmentsScreen(): ReactNode {
  const { t } = useTranslation('treatments');
  const query = useTreatmentDays(useToday());
  const addAction = {
    icon: 'add',
    label: t('add'),
    onPress: () => router.push('/treatments/new'),
  } as const;

  return (
    <Screen title={t('title')} footer={!!query.data?.length && <Button {...addAction} />}>
      <QueryView query={query} skeletonHeights={[24, 180]}>
        {(days) =>
          days.length > 0 ? (
            <TreatmentList days={days} />
          ) : (
            <EmptyState
              icon="medkit-outline"
              title={t('list.emptyTitle')}
              message={t('list.emptyMessage')}
              action={addAction}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
