import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AppLockGate } from '@/components/app-lock/AppLockGate';
import { DiaryProvider } from '@/components/shell/DiaryProvider';
import { FailureScreen } from '@/components/shell/FailureScreen';
import { useHiddenSplashScreen } from '@/hooks/shell/use-hidden-splash-screen';
import { ProfileContext, useProfileQuery } from '@/hooks/use-profile';
import { selectDiaryUserId, useSessionStore } from '@/store/session';

export default function DiaryLayout(): ReactNode {
  const userId = useSessionStore(selectDiaryUserId);
  if (userId === null) return null;
  return (
    <AppLockGate key={userId} userId={userId}>
      <DiaryProvider userId={userId}>
        <DiaryStack />
      </DiaryProvider>
    </AppLockGate>
  );
}

function DiaryStack(): ReactNode {
  const { data: profile, isError, refetch } = useProfileQuery();
  useHiddenSplashScreen(profile !== undefined);

  if (profile === undefined) {
    return isError && <FailureScreen reason="diaryError" onRetry={refetch} />;
  }
  return (
    <ProfileContext value={profile}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={profile !== null}>
          <Stack.Screen name="(main)" />
        </Stack.Protected>
        <Stack.Protected guard={profile === null}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </ProfileContext>
  );
}
