import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { HistoryList } from '@/components/treatments/page/HistoryList';
import { SideEffectRow } from '@/components/treatments/page/SideEffectRow';
import { TreatmentQueryScreen } from '@/components/treatments/page/TreatmentQueryScreen';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useSideEffectHistory } from '@/hooks/treatments/use-treatment-report';
import { useTranslation } from '@/hooks/use-translation';

export default function SideEffectsScreen(): ReactNode {
  const { t } = useTranslation('treatments');
  const query = useSideEffectHistory(String(useLocalSearchParams().id));
  const title = t('sideEffects.title');

  return (
    <TreatmentQueryScreen title={title} query={query} skeletonHeights={[70, 70, 70, 70]}>
      {({ treatment, notes }) => (
        <Screen eyebrow={treatment.name} title={title} scrollable={false}>
          <HistoryList
            data={notes}
            keyExtractor={(note) => note.date}
            renderRow={(note) => <SideEffectRow note={note} />}
            ListFooterComponent={
              notes.length > 0 ? (
                <AppText variant="caption" color="textSecondary">
                  {t('sideEffects.source')}
                </AppText>
              ) : null
            }
            ListEmptyComponent={
              <EmptyState
                icon="chatbox-ellipses-outline"
                title={t('sideEffects.dayCount', { count: 0 })}
                message={t('sideEffects.noneHint')}
              />
            }
          />
        </Screen>
      )}
    </TreatmentQueryScreen>
  );
}
