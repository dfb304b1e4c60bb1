import type { BodyPoint } from '@psolace/core/photos';
import { useCallback, useMemo, useState } from 'react';

import { useOnScreenHidden } from './use-on-screen-hidden';

export interface PhotoCover {
  isCovered: boolean;
  revealPhotos: () => void;
}

/** Covers a private point's photos until they are tapped, and again after the screen is left. */
export function usePhotoCover(bodyPoint: BodyPoint, isInitiallyRevealed = false): PhotoCover {
  const [isRevealed, setIsRevealed] = useState(isInitiallyRevealed);
  useOnScreenHidden(useCallback(() => setIsRevealed(false), []));

  const isCovered = bodyPoint.isPrivate && !isRevealed;
  return useMemo(() => ({ isCovered, revealPhotos: () => setIsRevealed(true) }), [isCovered]);
}
