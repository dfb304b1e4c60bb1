import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { OwnProfile } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { RequestErrorNotice } from '@/components/ui/RequestErrorNotice';
import { useSaveOwnProfile } from '@/hooks/community/use-own-profile';
import { useTranslation } from '@/hooks/use-translation';
import { showSnackbar } from '@/store/snackbar';

export function UnpublishButton({ profile }: { profile: OwnProfile }): ReactNode {
  const { t } = useTranslation('community');
  const mutation = useSaveOwnProfile();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { displayName, diagnosis, bio } = profile;

  const unpublishProfile = (): void =>
    mutation.mutate(
      { displayName, diagnosis, bio, email: null, published: false },
      {
        onSuccess: () => {
          setIsSheetVisible(false);
          router.dismissTo('/');
          showSnackbar({ message: t('ownProfile.unpublished') });
        },
      },
    );

  return (
    <>
      <Button
        variant="danger"
        label={t('ownProfile.unpublish')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        visible={isSheetVisible}
        destructive
        title={t('ownProfile.unpublishTitle')}
        message={t('ownProfile.unpublishMessage')}
        confirmLabel={t('ownProfile.unpublishConfirm')}
        loading={mutation.isPending}
        onConfirm={unpublishProfile}
        onClose={() => setIsSheetVisible(false)}
      >
        <RequestErrorNotice error={mutation.error} onRetry={unpublishProfile} />
      </ConfirmSheet>
    </>
  );
}
