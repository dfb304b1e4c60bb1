import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { type Timeline, useTimeline } from '@/hooks/photos/use-body-points';
import { useTranslation } from '@/hooks/use-translation';

interface TimelineLoaderProps {
  skeletonHeights: readonly number[];
  children: (timeline: Timeline) => ReactNode;
}

/** Loads the point of the route's `bodyPointId` with its photos, for a screen of that point. */
export function TimelineLoader({ skeletonHeights, children }: TimelineLoaderProps): ReactNode {
  const { t } = useTranslation('photos');
  const { bodyPointId } = useLocalSearchParams<{ bodyPointId: string }>();
  const query = useTimeline(bodyPointId);
  // Data that was cached before the last write can lack the photo that the route refers to.
  const [wasStaleOnMount] = useState(query.isStale);
  const isLoading = wasStaleOnMount && !query.isFetchedAfterMount;

  if (query.isSuccess && !isLoading) return query.data ? children(query.data) : <NotFoundScreen />;
  return (
    <Screen title={t('title')}>
      <QueryView query={query} skeletonHeights={skeletonHeights}>
        {() => <Skeleton heights={skeletonHeights} />}
      </QueryView>
    </Screen>
  );
}
