import type { Diagnosis } from '@psolace/core/profile';
import { type ReactNode, useState } from 'react';

import { ServerList } from '@/components/server/ServerList';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePublicProfiles } from '@/hooks/community/use-public-profiles';
import { useTranslation } from '@/hooks/use-translation';

import { DiagnosisFilter } from './DiagnosisFilter';
import { ProfileCard } from './ProfileCard';

export function ProfileList(): ReactNode {
  const { t } = useTranslation('community');
  const [diagnosis, setDiagnosis] = useState<Diagnosis>();
  const query = usePublicProfiles(diagnosis);
  return (
    <ServerList
      query={query}
      getKey={(profile) => profile.userId}
      renderItem={(profile) => <ProfileCard profile={profile} />}
      header={<DiagnosisFilter value={diagnosis} onChange={setDiagnosis} />}
      emptyState={
        <EmptyState
          icon="people-outline"
          title={t('people.emptyTitle')}
          message={t('people.emptyMessage')}
        />
      }
    />
  );
}
