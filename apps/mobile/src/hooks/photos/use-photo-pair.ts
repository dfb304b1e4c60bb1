import type { Photo } from '@psolace/core/photos';
import { useState } from 'react';

import type { ScoredPhoto } from '@/db/repositories/photos';

interface PhotoPair {
  left: ScoredPhoto;
  right: ScoredPhoto;
  /** Selecting the photo of the other side swaps the two. */
  selectLeft: (photo: Photo) => void;
  selectRight: (photo: Photo) => void;
}

/**
 * Two different photos of `photos`, which is sorted oldest first: initially the oldest and the
 * newest. Returns null for fewer than two photos.
 */
export function usePhotoPair(photos: ScoredPhoto[]): PhotoPair | null {
  const [[leftId, rightId], setIds] = useState<string[]>([]);
  const left = photos.find(({ id }) => id === leftId) ?? photos.find(({ id }) => id !== rightId);
  const right =
    photos.find(({ id }) => id === rightId) ?? photos.findLast((photo) => photo !== left);
  if (!left || !right) return null;

  return {
    left,
    right,
    selectLeft: ({ id }) => setIds([id, id === right.id ? left.id : right.id]),
    selectRight: ({ id }) => setIds([id === left.id ? right.id : left.id, id]),
  };
}
