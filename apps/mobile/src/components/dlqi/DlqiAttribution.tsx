import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { useTranslation } from '@/hooks/use-translation';

export function DlqiAttribution(): ReactNode {
  const { t } = useTranslation('dlqiQuestions');
  return (
    <AppText variant="caption" color="textSecondary">
      {t('attribution')}
    </AppText>
  );
}
