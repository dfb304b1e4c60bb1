import type { ReactNode } from 'react';

import { ComparisonScreen } from '@/components/photos/compare/ComparisonScreen';
import { TimelineLoader } from '@/components/photos/TimelineLoader';

export default function ComparisonRoute(): ReactNode {
  return (
    <TimelineLoader skeletonHeights={[360, 120, 120]}>
      {(timeline) => <ComparisonScreen {...timeline} />}
    </TimelineLoader>
  );
}
