import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useOwnProfile } from '@/hooks/community/use-own-profile';
import { useTranslation } from '@/hooks/use-translation';

/** Renders nothing unless a moderator has hidden the user's profile. */
export function HiddenProfileNotice(): ReactNode {
  const { t } = useTranslation('community');
  const { data: profile } = useOwnProfile();
  if (!profile?.hidden) return null;
  return (
    <Notice
      tone="error"
      title={t('ownProfile.hiddenTitle')}
      message={t('ownProfile.hiddenMessage')}
    />
  );
}
