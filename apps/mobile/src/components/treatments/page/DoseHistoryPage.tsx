import { type DoseItem, getDoseItemKey, type Treatment } from '@psolace/core/treatments';
import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useLatestDoseItems } from '@/hooks/treatments/use-treatment-report';
import { useTranslation } from '@/hooks/use-translation';

import { DoseHistoryRow } from '../doses/DoseHistoryRow';
import { DoseSheet } from '../doses/DoseSheet';
import { HistoryList } from './HistoryList';

const INITIAL_ITEM_COUNT = 100;

export function DoseHistoryPage({ treatment }: { treatment: Treatment }): ReactNode {
  const { t } = useTranslation('doses');
  const [maxCount, setMaxCount] = useState(INITIAL_ITEM_COUNT);
  const [editedItem, setEditedItem] = useState<DoseItem | null>(null);
  const query = useLatestDoseItems(treatment, maxCount);

  const loadOlderItems = (): void => {
    if (query.data?.length === maxCount) setMaxCount(maxCount * 2);
  };

  return (
    <Screen eyebrow={treatment.name} title={t('history.showAll')} scrollable={!query.isSuccess}>
      <QueryView query={query} skeletonHeights={[70, 70, 70, 70]}>
        {(items) => (
          <HistoryList
            data={items}
            keyExtractor={getDoseItemKey}
            renderRow={(item) => (
              <DoseHistoryRow treatment={treatment} item={item} onPress={setEditedItem} />
            )}
            onEndReached={loadOlderItems}
            ListEmptyComponent={
              <EmptyState
                icon="calendar-outline"
                title={t('history.emptyTitle')}
                message={t('history.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
      {editedItem && (
        <DoseSheet treatment={treatment} item={editedItem} onClose={() => setEditedItem(null)} />
      )}
    </Screen>
  );
}
