import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';

export function DlqiAttribution(): ReactNode {
  const { t } = useTranslation('dlqiQuestions');
  return (
    <AppText variant="caption" color="textSecondary">
      {t('attribution')}
    </AppText>
  );
}
