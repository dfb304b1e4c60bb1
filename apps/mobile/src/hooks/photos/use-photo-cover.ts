import type { BodyPoint } from '@psolace/core/photos';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

export interface PhotoCover {
  isCovered: boolean;
  revealPhotos: () => void;
}

/** Covers a private point's photos until they are tapped, and again after the screen is left. */
export function usePhotoCover(bodyPoint: BodyPoint, isInitiallyRevealed = false): PhotoCover {
  const [isRevealed, setIsRevealed] = useState(isInitiallyRevealed);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', () => setIsRevealed(false));
      return () => {
        subscription.remove();
        setIsRevealed(false);
      };
    }, []),
  );

  return { isCovered: bodyPoint.isPrivate && !isRevealed, revealPhotos: () => setIsRevealed(true) };
}
