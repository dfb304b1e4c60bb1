import { type DoseItem, getDoseItemKey, type Treatment } from '@psolace/core/treatments';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useTranslation } from '@/hooks/use-translation';
import type { TreatmentHistory } from '@/services/treatments/treatment-report';

import { DoseCountTiles } from '../DoseCountTiles';
import { DoseHistoryRow } from '../doses/DoseHistoryRow';
import { DoseSheet } from '../doses/DoseSheet';

interface DosesSectionProps {
  treatment: Treatment;
  history: TreatmentHistory;
}

export function DosesSection({ treatment, history }: DosesSectionProps): ReactNode {
  const { t } = useTranslation('doses');
  const { countedDayCount, doseCounts, recentDoseItems, hasOlderDoseItems } = history;
  const [editedItem, setEditedItem] = useState<DoseItem | null>(null);

  return (
    <Section title={t('history.title', { count: countedDayCount })}>
      {doseCounts.scheduledCount + doseCounts.unscheduledCount > 0 && (
        <DoseCountTiles counts={doseCounts} />
      )}
      <ListCard>
        {recentDoseItems.length === 0 && (
          <ListRow title={t('history.emptyTitle')} subtitle={t('history.emptyMessage')} />
        )}
        {recentDoseItems.map((item) => (
          <DoseHistoryRow
            key={getDoseItemKey(item)}
            treatment={treatment}
            item={item}
            onPress={setEditedItem}
          />
        ))}
        {hasOlderDoseItems && (
          <Button
            compact
            variant="text"
            label={t('history.showAll')}
            onPress={() => router.push(`/treatments/${treatment.id}/doses`)}
          />
        )}
      </ListCard>
      {editedItem && (
        <DoseSheet treatment={treatment} item={editedItem} onClose={() => setEditedItem(null)} />
      )}
    </Section>
  );
}
