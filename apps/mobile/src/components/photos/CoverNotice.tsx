import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useTranslation } from '@/hooks/use-translation';

export function CoverNotice(): ReactNode {
  const { t } = useTranslation('photos');
  return <Notice icon="lock-closed-outline" message={t('revealHint')} />;
}
