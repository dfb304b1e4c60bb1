import { profileValuesSchema } from '@psolace/core/profile';
import { Stack } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ProfileFields } from '@/components/profile/ProfileFields';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Screen } from '@/components/ui/Screen';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useProfile, useUpdateProfile } from '@/hooks/use-profile';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useTranslation } from '@/hooks/use-translation';
import { navigateBack } from '@/services/navigation';
import { showSnackbar } from '@/store/snackbar';

export default function ProfileScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { control, formState, handleSubmit } = useSchemaForm(profileValuesSchema, useProfile());
  const mutation = useUpdateProfile();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const confirmDiscard = formState.isDirty ? () => setIsConfirmingDiscard(true) : undefined;
  useHardwareBack(confirmDiscard);

  const handleSaved = (): void => {
    showSnackbar({ message: t('profile.saved') });
    navigateBack();
  };
  const saveProfile = handleSubmit(({ displayName, diagnosis }) =>
    mutation.mutate({ displayName, diagnosis }, { onSuccess: handleSaved }),
  );

  return (
    <Screen
      title={t('profile.title')}
      onNavigate={confirmDiscard}
      footer={
        <Button label={t('common:save')} loading={mutation.isPending} onPress={saveProfile} />
      }
    >
      <Stack.Screen options={{ gestureEnabled: !formState.isDirty }} />
      <Column gap="xl">
        <AppText color="textSecondary">{t('profile.intro')}</AppText>
        <ProfileFields control={control} />
      </Column>
      <ConfirmSheet
        destructive
        visible={isConfirmingDiscard}
        title={t('profile.discard.title')}
        message={t('profile.discard.message')}
        confirmLabel={t('profile.discard.action')}
        cancelLabel={t('profile.discard.cancel')}
        onConfirm={navigateBack}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </Screen>
  );
}
