import type { ReactNode } from 'react';

import { Guidelines } from '@/components/community/Guidelines';
import { Screen } from '@/components/ui/Screen';
import { useTranslation } from '@/hooks/use-translation';

export default function GuidelinesScreen(): ReactNode {
  const { t } = useTranslation('community');
  return (
    <Screen title={t('guidelines.title')}>
      <Guidelines />
    </Screen>
  );
}
