import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TimelineLoader } from '@/components/photos/TimelineLoader';
import { ViewerScreen } from '@/components/photos/viewer/ViewerScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';

export default function ViewerRoute(): ReactNode {
  const { photoId, isRevealed } = useLocalSearchParams();
  return (
    <>
      {/* Since iOS 26 a swipe anywhere goes back, which would prevent dragging a zoomed photo. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <TimelineLoader skeletonHeights={[480]}>
        {(timeline) => {
          const photo = timeline.photos.find(({ id }) => id === photoId);
          if (!photo) return <NotFoundScreen />;
          return <ViewerScreen {...timeline} photo={photo} isRevealed={isRevealed === 'true'} />;
        }}
      </TimelineLoader>
    </>
  );
}
