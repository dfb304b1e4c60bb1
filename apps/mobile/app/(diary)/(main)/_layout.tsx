import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { usePhotoRecovery } from '@/hooks/photos/use-photo-recovery';
import { useReminderSync } from '@/hooks/reminders/use-reminder-sync';
import { useReminderTaps } from '@/hooks/reminders/use-reminder-taps';
import { usePendingRoute } from '@/hooks/shell/use-pending-route';

export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout(): ReactNode {
  usePendingRoute();
  usePhotoRecovery();
  useReminderSync();
  useReminderTaps();
  return (
    // From iOS 26 a back swipe starts anywhere by default, and would take over a slider's drag.
    <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
