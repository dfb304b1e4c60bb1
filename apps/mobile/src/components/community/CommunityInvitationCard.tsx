import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useIsProfilePublished } from '@/hooks/community/use-own-profile';
import { usePreference } from '@/hooks/use-preference';
import { useTranslation } from '@/hooks/use-translation';

export function CommunityInvitationCard(): ReactNode {
  const { t } = useTranslation('community');
  const isPublished = useIsProfilePublished();
  const [isDismissed, setIsDismissed] = usePreference<boolean>(
    'communityInvitationDismissed',
    false,
  );

  if (isPublished !== false || isDismissed !== false) return null;
  return (
    <Card>
      <ListRow
        icon="people-outline"
        title={t('invitation.title')}
        subtitle={t('invitation.cardMessage')}
        trailing={
          <IconButton
            variant="plain"
            icon="close"
            label={t('invitation.dismiss')}
            onPress={() => setIsDismissed(true)}
          />
        }
      />
      <Button
        compact
        variant="tonal"
        label={t('invitation.cardAction')}
        onPress={() => router.navigate('/community/join')}
      />
    </Card>
  );
}
