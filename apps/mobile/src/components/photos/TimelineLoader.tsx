import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { type Timeline, useTimeline } from '@/hooks/photos/use-body-points';

interface TimelineLoaderProps {
  skeletonHeights: readonly number[];
  children: (timeline: Timeline) => ReactNode;
}

/** Loads the point of the route's `bodyPointId` with its photos, for a screen of that point. */
export function TimelineLoader({ skeletonHeights, children }: TimelineLoaderProps): ReactNode {
  const { t } = useTranslation('photos');
  const { bodyPointId } = useLocalSearchParams<{ bodyPointId: string }>();
  const query = useTimeline(bodyPointId);

  if (query.isSuccess) return query.data ? children(query.data) : <NotFoundScreen />;
  return (
    <Screen title={t('title')}>
      <QueryView query={query} skeletonHeights={skeletonHeights} />
    </Screen>
  );
}
