import { profileValuesSchema } from '@psolace/core/profile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileFields } from '@/components/profile/ProfileFields';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useProfile, useUpdateProfile } from '@/hooks/use-profile';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { navigateBack } from '@/services/navigation';
import { showSnackbar } from '@/store/snackbar';

export default function ProfileScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { control, handleSubmit } = useSchemaForm(profileValuesSchema, useProfile());
  const mutation = useUpdateProfile();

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
      footer={
        <Button label={t('common:save')} loading={mutation.isPending} onPress={saveProfile} />
      }
    >
      <AppText color="textSecondary">{t('profile.intro')}</AppText>
      <ProfileFields control={control} />
    </Screen>
  );
}
