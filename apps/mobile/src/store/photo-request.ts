import type { BodyPoint } from '@psolace/core/photos';
import { create } from 'zustand';

import type { SourceImage } from '@/adapters/image-picker';

export interface PhotoTarget {
  bodyPoint: BodyPoint;
  /** True until the point is stored with its first photo. */
  isNewPoint: boolean;
}

export interface PhotoRequest extends PhotoTarget {
  /** Picked before a process restart. */
  pendingImage?: SourceImage;
}

/**
 * The input of the Add photo screen, which clears it on unmount. It is not passed as route
 * parameters: the screen deletes `pendingImage.uri`, so a link must not be able to set it.
 */
export const usePhotoRequestStore = create<{ request: PhotoRequest | null }>(() => ({
  request: null,
}));
