import { profileValuesSchema } from '@psolace/core/profile';
import type { ProgramType } from '@psolace/core/programs';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { ExistingDiaryOptions } from '@/components/onboarding/ExistingDiaryOptions';
import { OnboardingStep, type StepName } from '@/components/onboarding/OnboardingStep';
import { ProfileFields } from '@/components/profile/ProfileFields';
import { ProgramChoice } from '@/components/programs/ProgramChoice';
import { ReminderField } from '@/components/reminders/ReminderField';
import { ReminderPreview } from '@/components/reminders/ReminderPreview';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { useCompleteOnboarding } from '@/hooks/onboarding/use-onboarding';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useTranslation } from '@/hooks/use-translation';

export default function OnboardingScreen(): ReactNode {
  const { t } = useTranslation(['common', 'onboarding']);
  const [step, setStep] = useState<StepName>('profile');
  const [programType, setProgramType] = useState<ProgramType | null>(null);
  const { control, handleSubmit, getValues } = useSchemaForm(profileValuesSchema, {
    displayName: '',
    reminderTime: null,
  });
  const { field: reminderField } = useController({ control, name: 'reminderTime' });
  const mutation = useCompleteOnboarding();
  const submitProfile = handleSubmit(
    () => setStep('reminder'),
    // The keyboard would cover the diagnosis and its error.
    () => Keyboard.dismiss(),
  );

  switch (step) {
    case 'profile':
      return (
        <OnboardingStep
          name={step}
          footer={<Button label={t('continue')} onPress={submitProfile} />}
        >
          <ProfileFields control={control} />
          <ExistingDiaryOptions />
        </OnboardingStep>
      );
    case 'reminder':
      return (
        <OnboardingStep
          name={step}
          onBack={() => setStep('profile')}
          footer={<Button label={t('continue')} onPress={() => setStep('program')} />}
        >
          <ReminderField time={reminderField.value} onChange={reminderField.onChange} />
          <ReminderPreview />
        </OnboardingStep>
      );
    case 'program':
      return (
        <OnboardingStep
          name={step}
          onBack={() => setStep('reminder')}
          footer={
            <>
              {mutation.isError && <FieldError message={t('saveError')} />}
              <Button
                label={t('onboarding:finish')}
                loading={mutation.isPending}
                onPress={handleSubmit((profile) => mutation.mutate({ profile, programType }))}
              />
            </>
          }
        >
          <ProgramChoice
            value={programType}
            diagnosis={getValues('diagnosis')}
            onChange={setProgramType}
          />
        </OnboardingStep>
      );
  }
}
