import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useHiddenSplashScreen } from '@/hooks/shell/use-hidden-splash-screen';

export const unstable_settings = { anchor: 'welcome' };

export default function AuthLayout(): ReactNode {
  useHiddenSplashScreen();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="welcome" />
    </Stack>
  );
}
