import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { PublicProfile } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useBlockUser } from '@/hooks/community/use-blocks';
import { useReportProfile } from '@/hooks/community/use-public-profiles';
import { useDiary } from '@/hooks/use-diary';
import { useTranslation } from '@/hooks/use-translation';
import { navigateBack } from '@/services/navigation';

import { ActionSheet } from './ActionSheet';
import { Avatar } from './Avatar';
import { ContactRow } from './ContactRow';
import { TipList } from './TipList';

export function PublicProfileScreen({ profile }: { profile: PublicProfile }): ReactNode {
  const { t } = useTranslation('community');
  const { userId, displayName: name } = profile;
  const isOwn = useDiary().userId === userId;
  const reportMutation = useReportProfile(userId);
  const blockMutation = useBlockUser(userId);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  return (
    <Screen
      title={t('people.title')}
      scrollable={false}
      headerAction={
        isOwn ? (
          <IconButton
            icon="create-outline"
            label={t('ownProfile.edit')}
            onPress={() => router.navigate('/community/profile')}
          />
        ) : (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('moreOptions')}
            onPress={() => setIsMenuVisible(true)}
          />
        )
      }
    >
      <TipList
        authorId={userId}
        header={
          <>
            <ProfileDetails profile={profile} />
            <Section title={t('people.tipsTitle', { name })} />
          </>
        }
        emptyState={<Notice icon="chatbubble-outline" message={t('people.noTips', { name })} />}
      />
      {isMenuVisible && (
        <ActionSheet
          title={name}
          memberName={name}
          actions={[
            { name: 'reportProfile', mutation: reportMutation },
            { name: 'block', mutation: blockMutation, onSuccess: navigateBack },
          ]}
          onClose={() => setIsMenuVisible(false)}
        />
      )}
    </Screen>
  );
}

function ProfileDetails({ profile }: { profile: PublicProfile }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Column gap="md" align="center">
        <Avatar large name={profile.displayName} />
        <Column>
          <AppText role="heading" variant="heading" align="center">
            {profile.displayName}
          </AppText>
          <AppText variant="secondary" color="textSecondary" align="center">
            {t(`diagnosesInFull.${profile.diagnosis}`)}
          </AppText>
        </Column>
      </Column>
      {!!profile.bio && <AppText>{profile.bio}</AppText>}
      {profile.email !== null && (
        <>
          <Divider />
          <ContactRow name={profile.displayName} email={profile.email} />
        </>
      )}
    </Card>
  );
}
