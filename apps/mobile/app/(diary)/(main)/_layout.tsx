import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout(): ReactNode {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
