import { router } from 'expo-router';

/** A screen that a link or a notification opened has no history, and returns to the start. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
