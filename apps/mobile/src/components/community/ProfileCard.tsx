import type { ReactNode } from 'react';

import type { PublicProfile } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { useDiary } from '@/hooks/use-diary';
import { useTranslation } from '@/hooks/use-translation';

import { ContactRow } from './ContactRow';
import { MemberHeader } from './MemberHeader';

const BIO_PREVIEW_LINE_COUNT = 3;

export function ProfileCard({ profile }: { profile: PublicProfile }): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const isOwn = useDiary().userId === profile.userId;
  const diagnosis = t(`common:diagnosesInFull.${profile.diagnosis}`);
  return (
    <Card role="article" gap="sm">
      <MemberHeader
        name={profile.displayName}
        details={isOwn ? `${t('you')} · ${diagnosis}` : diagnosis}
        linkedUserId={profile.userId}
        trailing={<Icon name="chevron-forward" size={20} color="textSecondary" />}
      />
      {!!profile.bio && <AppText numberOfLines={BIO_PREVIEW_LINE_COUNT}>{profile.bio}</AppText>}
      {profile.email !== null && (
        <>
          <Divider />
          <ContactRow name={profile.displayName} email={profile.email} />
        </>
      )}
    </Card>
  );
}
