import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';

/** Hides the splash screen once the calling component has content to show. */
export function useHiddenSplashScreen(hasContent = true): void {
  useEffect(() => {
    if (hasContent) hide();
  }, [hasContent]);
}
