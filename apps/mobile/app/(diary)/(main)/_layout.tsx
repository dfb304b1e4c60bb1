import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { usePendingRoute } from '@/hooks/shell/use-pending-route';

export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout(): ReactNode {
  usePendingRoute();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
