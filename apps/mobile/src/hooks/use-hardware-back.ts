import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useAdapters } from './use-adapters';

/** While `onBack` is defined, Android's Back calls it instead of leaving the focused screen. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const { backButton } = useAdapters();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (onBack && isFocused) return backButton.interceptPresses(onBack);
  }, [backButton, isFocused, onBack]);
}
