import type { Diagnosis } from '@psolace/core/profile';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ServerList } from '@/components/server/ServerList';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePublicProfiles } from '@/hooks/community/use-public-profiles';

import { DiagnosisChips } from './DiagnosisChips';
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
      header={
        <DiagnosisChips label={t('people.filter')} value={diagnosis} onChange={setDiagnosis}>
          <Chip
            role="radio"
            label={t('people.everyone')}
            checked={diagnosis === undefined}
            onPress={() => setDiagnosis(undefined)}
          />
        </DiagnosisChips>
      }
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
