import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { FormProvider } from 'react-hook-form';

import type { ProfileFormValues } from '@/api/input-schemas';
import type { OwnProfile } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DraftNotice } from '@/components/ui/DraftNotice';
import { RequestErrorNotice } from '@/components/ui/RequestErrorNotice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useSaveOwnProfile } from '@/hooks/community/use-own-profile';
import { useOwnProfileForm } from '@/hooks/community/use-own-profile-form';
import { useScrollToError } from '@/hooks/use-scroll-to-error';
import { useTranslation } from '@/hooks/use-translation';
import { PROFILE_DRAFT_KEY } from '@/services/community-profile';
import { navigateBack } from '@/services/navigation';
import { showSnackbar } from '@/store/snackbar';

import { Guidelines } from './Guidelines';
import { HiddenProfileNotice } from './HiddenProfileNotice';
import { OwnProfileFields } from './OwnProfileFields';
import { UnpublishButton } from './UnpublishButton';

interface OwnProfileFormProps {
  profile: OwnProfile | null;
  draft: ProfileFormValues | null;
}

export function OwnProfileForm({ profile, draft }: OwnProfileFormProps): ReactNode {
  const { t } = useTranslation('community');
  const { form, storedValues } = useOwnProfileForm(profile, draft);
  const mutation = useSaveOwnProfile();
  const scrollRef = useScrollToError(mutation.error);
  // Fixed at mount, so that the screen does not change its layout while it closes after a save.
  const [wasPublished] = useState(profile?.published === true);

  // An effect, because the Community tab exists only after the render that follows publishing.
  useEffect(() => {
    if (!mutation.isSuccess) return;
    if (wasPublished) navigateBack();
    else router.dismissTo('/community');
    showSnackbar({ message: t(wasPublished ? 'ownProfile.saved' : 'ownProfile.published') });
  }, [mutation.isSuccess, wasPublished, t]);

  const submitProfile = form.handleSubmit((values) =>
    mutation.mutate({ ...values, published: true }),
  );

  return (
    <Screen
      title={t('ownProfile.title')}
      scrollRef={scrollRef}
      footer={
        <>
          {!wasPublished && (
            <AppText variant="caption" color="textSecondary" align="center">
              {t('ownProfile.agreement')}
            </AppText>
          )}
          <Button
            label={t(wasPublished ? 'ownProfile.save' : 'ownProfile.publish')}
            loading={mutation.isPending}
            onPress={submitProfile}
          />
        </>
      }
    >
      <RequestErrorNotice error={mutation.error} onRetry={submitProfile} />
      <HiddenProfileNotice />
      {draft && (
        <FormProvider {...form}>
          <DraftNotice draftKey={PROFILE_DRAFT_KEY} storedValues={storedValues} />
        </FormProvider>
      )}
      <OwnProfileFields control={form.control} />
      {wasPublished && profile && <UnpublishButton profile={profile} />}
      <Section title={t('guidelines.title')}>
        <Guidelines />
      </Section>
    </Screen>
  );
}
