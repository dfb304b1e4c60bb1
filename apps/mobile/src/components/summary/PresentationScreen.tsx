import type { DateRange } from '@psolace/core/dates';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useCallback, useState } from 'react';

import { SummaryView } from '@/components/summary-view/SummaryView';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useSummary } from '@/hooks/summary/use-summary';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useTranslation } from '@/hooks/use-translation';
import { navigateBack } from '@/services/navigation';

/** Another person may hold the phone, so every way out of this screen asks first. */
export function PresentationScreen({ range }: { range: DateRange }): ReactNode {
  const { t } = useTranslation('summary');
  const { query, summary } = useSummary(range);
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const requestEnd = useCallback(() => setIsConfirmingEnd(true), []);
  useHardwareBack(requestEnd);

  return (
    <Screen navigation="close" title={t('title')} onNavigate={requestEnd}>
      <Stack.Screen options={{ gestureEnabled: false }} />
      <StatusBar hidden />
      <QueryView query={query} skeletonHeights={[140, 300, 260]}>
        {() =>
          summary ? (
            <SummaryView summary={summary} isPresented />
          ) : (
            <EmptyState icon="document-text-outline" title={t('empty.title')} />
          )
        }
      </QueryView>
      <ConfirmSheet
        visible={isConfirmingEnd}
        title={t('present.endTitle')}
        message={t('present.endMessage')}
        confirmLabel={t('present.end')}
        onConfirm={() => {
          setIsConfirmingEnd(false);
          navigateBack();
        }}
        onClose={() => setIsConfirmingEnd(false)}
      />
    </Screen>
  );
}
