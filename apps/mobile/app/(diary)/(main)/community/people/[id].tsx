import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { getApiErrorCode } from '@/api/api-error';
import { PublicProfileScreen } from '@/components/community/PublicProfileScreen';
import { ServerQueryScreen } from '@/components/server/ServerQueryScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { usePublicProfile } from '@/hooks/community/use-public-profiles';
import { useTranslation } from '@/hooks/use-translation';

export default function PublicProfileRoute(): ReactNode {
  const { t } = useTranslation('community');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePublicProfile(id);

  if (getApiErrorCode(query.error) === 'invalid_request') return <NotFoundScreen />;
  return (
    <ServerQueryScreen title={t('people.title')} query={query}>
      {(profile) => <PublicProfileScreen profile={profile} />}
    </ServerQueryScreen>
  );
}
