import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { SourceImage } from '@/adapters/image-picker';
import { useAdapters } from '@/hooks/use-adapters';
import { pickGalleryImage } from '@/services/photos/gallery-pick';
import {
  deleteSourceImage,
  type LoadedImage,
  loadImage,
  UnreadableImageError,
} from '@/services/photos/load-image';
import type { PhotoRequest } from '@/store/photo-request';

import { usePhotoStorage } from './use-photo-storage';

interface ImageRequest {
  origin: 'camera' | 'gallery';
  /** Resolves to null on cancel. */
  sourcePromise: Promise<SourceImage | null>;
}

export interface ImageSource {
  image: LoadedImage | null;
  isLoading: boolean;
  failure: ImageRequest['origin'] | 'unreadable' | null;
  loadFromCamera: (picturePromise: Promise<{ uri: string }>) => void;
  loadFromGallery: () => void;
  discardImage: () => void;
}

/** Holds the image of a new photo, and deletes its cache file once it is discarded or saved. */
export function useImageSource({ pendingImage, ...target }: PhotoRequest): ImageSource {
  const { imagePicker } = useAdapters();
  const storage = usePhotoStorage();
  const [request, setRequest] = useState<ImageRequest | undefined>(
    () => pendingImage && { origin: 'gallery', sourcePromise: Promise.resolve(pendingImage) },
  );
  const { data, error, variables, isPending, mutate, reset } = useMutation({
    mutationFn: async ({ sourcePromise }: ImageRequest) => {
      const sourceImage = await sourcePromise;
      return sourceImage && loadImage(storage, sourceImage);
    },
  });

  useEffect(() => {
    if (!request) return;
    mutate(request);
    // The screen can close before `sourcePromise` resolves.
    return () => void deleteSourceImage(storage.fileSystem, request.sourcePromise);
  }, [request, mutate, storage.fileSystem]);

  return {
    image: data ?? null,
    isLoading: isPending,
    failure: error && (error instanceof UnreadableImageError ? 'unreadable' : variables.origin),
    loadFromCamera: (picturePromise) =>
      setRequest({
        origin: 'camera',
        sourcePromise: picturePromise.then(({ uri }) => ({ uri, exifDateTime: null })),
      }),
    loadFromGallery: () =>
      setRequest({
        origin: 'gallery',
        sourcePromise: pickGalleryImage(storage.database, imagePicker, target),
      }),
    discardImage: () => {
      setRequest(undefined);
      reset();
    },
  };
}
