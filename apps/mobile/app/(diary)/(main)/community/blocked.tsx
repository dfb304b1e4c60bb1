import type { ReactNode } from 'react';

import type { BlockedUser } from '@/api/types';
import { Avatar } from '@/components/community/Avatar';
import { ButtonRow } from '@/components/community/ButtonRow';
import { ServerList } from '@/components/server/ServerList';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useBlockedUsers, useUnblockUser } from '@/hooks/community/use-blocks';
import { useTranslation } from '@/hooks/use-translation';
import { describeApiError } from '@/i18n/describe-api-error';
import { showSnackbar } from '@/store/snackbar';

export default function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation('community');
  const query = useBlockedUsers();
  const mutation = useUnblockUser();

  // The callbacks of `mutate` run only for the latest call, and several can be pending here.
  const unblockUser = ({ userId, displayName }: BlockedUser): Promise<void> =>
    mutation.mutateAsync(userId).then(
      () => showSnackbar({ message: t('blocked.unblocked', { name: displayName }) }),
      (error: Error) => showSnackbar({ message: describeApiError(error) }),
    );

  return (
    <Screen title={t('blocked.title')} scrollable={false}>
      <ServerList
        query={query}
        getKey={(user) => user.userId}
        renderItem={(user) => (
          <Card>
            <ButtonRow
              button={
                <Button
                  compact
                  variant="tonal"
                  label={t('blocked.unblock')}
                  accessibilityLabel={t('blocked.unblockLabel', { name: user.displayName })}
                  loading={mutation.isPending && mutation.variables === user.userId}
                  onPress={() => unblockUser(user)}
                />
              }
            >
              <Row gap="md">
                <Avatar name={user.displayName} />
                <AppText weight="semiBold">{user.displayName}</AppText>
              </Row>
            </ButtonRow>
          </Card>
        )}
        emptyState={
          <EmptyState
            icon="ban-outline"
            title={t('blocked.emptyTitle')}
            message={t('blocked.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
