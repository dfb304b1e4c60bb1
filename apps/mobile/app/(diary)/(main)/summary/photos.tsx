import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { PhotoChoiceScreen } from '@/components/summary/PhotoChoiceScreen';
import { useRangeParams } from '@/hooks/summary/use-range-params';

export default function SummaryPhotosRoute(): ReactNode {
  const range = useRangeParams();
  return range ? <PhotoChoiceScreen range={range} /> : <NotFoundScreen />;
}
