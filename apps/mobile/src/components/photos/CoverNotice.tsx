import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';

export function CoverNotice(): ReactNode {
  const { t } = useTranslation('photos');
  return <Notice icon="lock-closed-outline" message={t('revealHint')} />;
}
