import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TriggerDetails } from '@/components/overview/TriggerDetails';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useTriggerSearch } from '@/hooks/overview/use-trigger-search';
import { useTranslation } from '@/hooks/use-translation';
import { navigateBack } from '@/services/navigation';

export default function TriggerScreen(): ReactNode {
  const { t } = useTranslation(['triggers', 'overview']);
  const { source, factor } = useLocalSearchParams();
  const query = useTriggerSearch();
  const pattern = query.data?.patterns.find(
    (candidate) => candidate.source === source && candidate.factor === factor,
  );

  return (
    <Screen eyebrow={t('overview:title')} title={t('chartTitle')}>
      <QueryView query={query} skeletonHeights={[110, 420]}>
        {({ entries }) =>
          pattern ? (
            <TriggerDetails pattern={pattern} entries={entries} />
          ) : (
            <EmptyState
              icon="search-outline"
              title={t('missing.title')}
              message={t('missing.message')}
              action={{ label: t('missing.action'), onPress: navigateBack }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
