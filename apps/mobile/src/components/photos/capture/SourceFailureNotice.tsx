import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { ImageSource } from '@/hooks/photos/use-image-source';
import { useAdapters } from '@/hooks/use-adapters';
import { useTranslation } from '@/hooks/use-translation';

export function SourceFailureNotice({ failure }: Pick<ImageSource, 'failure'>): ReactNode {
  const { t } = useTranslation(['photos', 'common']);
  const { linking } = useAdapters();
  if (!failure) return null;
  const settingsAction = { label: t('common:openSettings'), onPress: linking.openSettings };
  return (
    <Notice
      tone="error"
      message={t(`camera.errors.${failure}`)}
      action={failure === 'gallery' ? settingsAction : undefined}
    />
  );
}
