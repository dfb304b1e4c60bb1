import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useHiddenSplashScreen } from '@/hooks/shell/use-hidden-splash-screen';
import { useTranslation } from '@/hooks/use-translation';
import { selectDiaryUserId, useSessionStore } from '@/store/session';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const isDiaryOpen = useSessionStore(selectDiaryUserId) !== null;
  useHiddenSplashScreen();
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{
          label: t(isDiaryOpen ? 'notFound.action' : 'continue'),
          onPress: () => router.dismissTo(isDiaryOpen ? '/' : '/welcome'),
        }}
      />
    </Screen>
  );
}
