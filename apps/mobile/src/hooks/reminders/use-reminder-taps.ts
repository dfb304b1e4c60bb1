import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAdapters } from '@/hooks/use-adapters';

function openRoute(url: string): void {
  // Today is the root of the stack: navigating alone would push a second copy of the tabs.
  if (url === '/' && router.canDismiss()) router.dismissAll();
  router.navigate(url);
}

/** Opens the route of each tapped reminder. */
export function useReminderTaps(): void {
  const { reminderTaps } = useAdapters();
  useEffect(() => reminderTaps.subscribeToTaps(openRoute), [reminderTaps]);
}
