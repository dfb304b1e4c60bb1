import { type DoseItem, getDoseItemKey } from '@psolace/core/treatments';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DoseHistoryRow } from '@/components/treatments/doses/DoseHistoryRow';
import { DoseSheet } from '@/components/treatments/doses/DoseSheet';
import { HistoryList } from '@/components/treatments/page/HistoryList';
import { TreatmentReportLoader } from '@/components/treatments/page/TreatmentReportLoader';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export default function DoseHistoryScreen(): ReactNode {
  const { t } = useTranslation('doses');
  const [editedItem, setEditedItem] = useState<DoseItem | null>(null);
  const title = t('history.showAll');

  return (
    <TreatmentReportLoader title={title} skeletonHeights={[70, 70, 70, 70]}>
      {({ treatment, history }) => (
        <Screen eyebrow={treatment.name} title={title} scrollable={false}>
          <HistoryList
            data={history?.doseItems}
            keyExtractor={getDoseItemKey}
            renderRow={(item) => (
              <DoseHistoryRow treatment={treatment} item={item} onPress={setEditedItem} />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="calendar-outline"
                title={t('history.emptyTitle')}
                message={t('history.emptyMessage')}
              />
            }
          />
          {editedItem && (
            <DoseSheet
              treatment={treatment}
              item={editedItem}
              onClose={() => setEditedItem(null)}
            />
          )}
        </Screen>
      )}
    </TreatmentReportLoader>
  );
}
