import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/community/Avatar';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useProfile } from '@/hooks/use-profile';
import { useTranslation } from '@/hooks/use-translation';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const { displayName, diagnosis } = useProfile();
  return (
    <Card>
      <ListRow
        leading={<Avatar name={displayName} />}
        title={displayName}
        subtitle={t(`diagnosesInFull.${diagnosis}`)}
        onPress={() => router.push('/settings/profile')}
      />
    </Card>
  );
}
