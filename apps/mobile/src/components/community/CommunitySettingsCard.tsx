import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useIsProfilePublished, useOwnProfile } from '@/hooks/community/use-own-profile';
import { useTranslation } from '@/hooks/use-translation';

export function CommunitySettingsCard(): ReactNode {
  const { t } = useTranslation('community');
  const isPublished = useIsProfilePublished();
  const { data: profile } = useOwnProfile();
  const emailStatus = profile?.email ? 'emailShown' : 'emailHidden';

  return (
    <ListCard>
      {isPublished ? (
        <ListRow
          icon="people-outline"
          title={t('ownProfile.title')}
          subtitle={t(`settings.${profile ? emailStatus : 'published'}`)}
          onPress={() => router.navigate('/community/profile')}
        />
      ) : (
        <ListRow
          icon="people-outline"
          title={t('invitation.title')}
          subtitle={t('settings.notPublished')}
          onPress={() => router.navigate('/community/join')}
        />
      )}
      {isPublished && (
        <ListRow
          icon="ban-outline"
          title={t('blocked.title')}
          onPress={() => router.navigate('/community/blocked')}
        />
      )}
      <ListRow
        icon="heart-outline"
        title={t('guidelines.title')}
        onPress={() => router.navigate('/community/guidelines')}
      />
    </ListCard>
  );
}
