import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { PresentationScreen } from '@/components/summary/PresentationScreen';
import { useRangeParams } from '@/hooks/summary/use-range-params';

export default function PresentRoute(): ReactNode {
  const range = useRangeParams();
  return range ? <PresentationScreen range={range} /> : <NotFoundScreen />;
}
