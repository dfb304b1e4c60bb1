import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryList } from '@/components/treatments/page/HistoryList';
import { SideEffectRow } from '@/components/treatments/page/SideEffectRow';
import { TreatmentReportLoader } from '@/components/treatments/page/TreatmentReportLoader';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export default function SideEffectsScreen(): ReactNode {
  const { t } = useTranslation('treatments');
  const title = t('sideEffects.title');

  return (
    <TreatmentReportLoader title={title} skeletonHeights={[70, 70, 70, 70]}>
      {({ treatment, history }) => (
        <Screen eyebrow={treatment.name} title={title} scrollable={false}>
          <HistoryList
            data={history?.sideEffectNotes}
            keyExtractor={(note) => note.date}
            renderRow={(note) => <SideEffectRow note={note} />}
            ListFooterComponent={
              history?.sideEffectNotes.length ? (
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
    </TreatmentReportLoader>
  );
}
