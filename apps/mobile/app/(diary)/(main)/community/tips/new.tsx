import type { ReactNode } from 'react';

import { TipEditor } from '@/components/community/TipEditor';

export default function NewTipRoute(): ReactNode {
  return <TipEditor />;
}
