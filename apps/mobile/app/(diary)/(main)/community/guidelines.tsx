import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Guidelines } from '@/components/community/Guidelines';
import { Screen } from '@/components/ui/Screen';

export default function GuidelinesScreen(): ReactNode {
  const { t } = useTranslation('community');
  return (
    <Screen title={t('guidelines.title')}>
      <Guidelines />
    </Screen>
  );
}
