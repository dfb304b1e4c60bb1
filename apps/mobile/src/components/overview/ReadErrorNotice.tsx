import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useTranslation } from '@/hooks/use-translation';

/** The error state of one card, while the rest of the screen stays usable. */
export function ReadErrorNotice({ onRetry }: { onRetry: () => unknown }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      tone="error"
      title={t('readError.title')}
      message={t('readError.message')}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
