import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

/**
 * Calls `listener` when the screen loses focus or the app leaves the foreground. `listener` must be
 * memoized, because a change of its identity calls it too.
 */
export function useOnScreenHidden(listener: () => void): void {
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'active') listener();
      });
      return () => {
        subscription.remove();
        listener();
      };
    }, [listener]),
  );
}
