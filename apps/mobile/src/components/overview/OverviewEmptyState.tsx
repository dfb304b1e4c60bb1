import { MIN_CHART_ENTRY_COUNT } from '@psolace/core/overview';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import type { OverviewData } from '@/hooks/overview/use-chart-queries';
import { useTranslation } from '@/hooks/use-translation';

interface OverviewEmptyStateProps {
  data: OverviewData;
  onShowAll: () => void;
}

export function OverviewEmptyState({
  data: { range, entries, hasEarlierEntries },
  onShowAll,
}: OverviewEmptyStateProps): ReactNode {
  const { t } = useTranslation('overview');

  function getAction(): { label: string; onPress: () => void } {
    if (hasEarlierEntries) return { label: t('empty.showAll'), onPress: onShowAll };
    if (entries.at(-1)?.date === range.endDate) {
      return { label: t('empty.openCalendar'), onPress: () => router.push('/calendar') };
    }
    return { label: t('empty.logToday'), onPress: () => router.push(`/entry/${range.endDate}`) };
  }

  return (
    <EmptyState
      icon="stats-chart-outline"
      title={t('empty.title', { minEntryCount: MIN_CHART_ENTRY_COUNT })}
      message={t('empty.progress', { count: entries.length })}
      action={getAction()}
    />
  );
}
