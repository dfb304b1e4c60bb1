import { type ErrorBoundaryProps, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { UnresolvedDeletionSheet } from '@/components/settings/UnresolvedDeletionSheet';
import { AppThemeProvider } from '@/components/shell/AppThemeProvider';
import { FailureScreen } from '@/components/shell/FailureScreen';
import { QueryScope } from '@/components/shell/QueryScope';
import { useUnresolvedDeletion } from '@/hooks/settings/use-account-deletion';
import { useLaunch } from '@/hooks/shell/use-launch';
import { selectDiaryUserId, useSessionStore } from '@/store/session';

export default function RootLayout(): ReactNode {
  return (
    <AppThemeProvider>
      <QueryScope>
        <RootStack />
      </QueryScope>
    </AppThemeProvider>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <AppThemeProvider>
      <FailureScreen reason="unexpectedError" onRetry={retry} />
    </AppThemeProvider>
  );
}

function RootStack(): ReactNode {
  const launch = useLaunch();
  const isDiaryOpen = useSessionStore(selectDiaryUserId) !== null;
  const unresolvedDeletion = useUnresolvedDeletion();

  if (launch.isPending) return null;
  if (launch.isError) return <FailureScreen reason="diaryError" onRetry={launch.refetch} />;
  return (
    <>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={isDiaryOpen}>
          <Stack.Screen name="(diary)" />
        </Stack.Protected>
        <Stack.Protected guard={!isDiaryOpen}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
      {unresolvedDeletion && <UnresolvedDeletionSheet {...unresolvedDeletion} />}
    </>
  );
}
