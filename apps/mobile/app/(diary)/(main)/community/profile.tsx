import type { ReactNode } from 'react';

import { ConfirmEmailScreen } from '@/components/account/ConfirmEmailScreen';
import { OwnProfileForm } from '@/components/community/OwnProfileForm';
import { ServerQueryScreen } from '@/components/server/ServerQueryScreen';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useOwnProfile } from '@/hooks/community/use-own-profile';
import { useOwnProfileDraft } from '@/hooks/community/use-own-profile-form';
import { useTranslation } from '@/hooks/use-translation';
import { useSessionStore } from '@/store/session';

export default function OwnProfileRoute(): ReactNode {
  const { t } = useTranslation('community');
  const isEmailVerified = useSessionStore((session) => session.user?.emailVerified);
  const profileQuery = useOwnProfile();
  const draftQuery = useOwnProfileDraft();

  if (!isEmailVerified) return <ConfirmEmailScreen />;
  if (!draftQuery.isSuccess) {
    return (
      <Screen title={t('ownProfile.title')}>
        <QueryView query={draftQuery} skeletonHeights={[380, 80]} />
      </Screen>
    );
  }
  return (
    <ServerQueryScreen title={t('ownProfile.title')} query={profileQuery}>
      {(profile) => <OwnProfileForm profile={profile} draft={draftQuery.data} />}
    </ServerQueryScreen>
  );
}
