import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useTranslation } from '@/hooks/use-translation';

const STEP_NAMES = ['profile', 'reminder', 'program'] as const;
export type StepName = (typeof STEP_NAMES)[number];

interface OnboardingStepProps {
  name: StepName;
  onBack?: () => void;
  footer: ReactNode;
  children: ReactNode;
}

export function OnboardingStep({ name, onBack, footer, children }: OnboardingStepProps): ReactNode {
  const { t } = useTranslation('onboarding');
  useHardwareBack(onBack);
  const stepNumber = STEP_NAMES.indexOf(name) + 1;
  const progressText = t('progress', { number: stepNumber, total: STEP_NAMES.length });

  return (
    <Screen
      key={name}
      navigation={onBack ? 'back' : 'none'}
      onNavigate={onBack}
      eyebrow={progressText}
      title={t('title')}
      footer={footer}
    >
      <Column gap="xl">
        <ProgressBar
          label={progressText}
          progress={stepNumber / STEP_NAMES.length}
          segmentCount={STEP_NAMES.length}
        />
        <Column gap="xs">
          <AppText role="heading" variant={onBack ? 'title' : 'heading'}>
            {t(`steps.${name}.heading`)}
          </AppText>
          <AppText color="textSecondary">{t(`steps.${name}.intro`)}</AppText>
        </Column>
        {children}
      </Column>
    </Screen>
  );
}
