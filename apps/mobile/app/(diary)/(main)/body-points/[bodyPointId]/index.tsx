import type { ReactNode } from 'react';

import { TimelineScreen } from '@/components/photos/timeline/TimelineScreen';
import { TimelineLoader } from '@/components/photos/TimelineLoader';

export default function TimelineRoute(): ReactNode {
  return (
    <TimelineLoader skeletonHeights={[114, 114, 114]}>
      {(timeline) => <TimelineScreen {...timeline} />}
    </TimelineLoader>
  );
}
