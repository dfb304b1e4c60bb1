import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { useHiddenSplashScreen } from '@/hooks/shell/use-hidden-splash-screen';
import { useTranslation } from '@/hooks/use-translation';

interface FailureScreenProps {
  reason: 'diaryError' | 'unexpectedError';
  onRetry: () => unknown;
}

/** Never shows the error's own message, which can contain diary values. */
export function FailureScreen({ reason, onRetry }: FailureScreenProps): ReactNode {
  const { t } = useTranslation();
  useHiddenSplashScreen();
  return (
    <Screen>
      <ErrorState title={t(`${reason}.title`)} message={t(`${reason}.message`)} onRetry={onRetry} />
    </Screen>
  );
}
