import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { SourceImage } from '@/adapters/image-picker';
import { useAdapters } from '@/hooks/use-adapters';
import { pickGalleryImage } from '@/services/photos/gallery-pick';
import { type LoadedImage, loadImage, UnreadableImageError } from '@/services/photos/load-image';
import type { PhotoRequest } from '@/store/photo-request';

import { usePhotoStorage } from './use-photo-storage';

interface ImageLoader {
  origin: 'camera' | 'gallery';
  /** Resolves to null on cancel. */
  getSourceImage: () => Promise<SourceImage | null>;
}

export interface ImageSource {
  image: LoadedImage | null;
  isLoading: boolean;
  failure: ImageLoader['origin'] | 'unreadable' | null;
  loadFromCamera: (takePicture: () => Promise<{ uri: string }>) => void;
  loadFromGallery: () => void;
  discardImage: () => void;
}

/** Holds the image of a new photo, and deletes its cache file once it is discarded or saved. */
export function useImageSource({ pendingImage, ...target }: PhotoRequest): ImageSource {
  const { imagePicker } = useAdapters();
  const storage = usePhotoStorage();
  const { data, error, variables, isPending, mutate, reset } = useMutation({
    mutationFn: async ({ getSourceImage }: ImageLoader) => {
      const sourceImage = await getSourceImage();
      return sourceImage && loadImage(storage, sourceImage);
    },
  });

  useEffect(() => {
    if (pendingImage) mutate({ origin: 'gallery', getSourceImage: async () => pendingImage });
  }, [pendingImage, mutate]);

  const imageUri = data?.uri;
  useEffect(() => {
    if (imageUri) return () => void storage.fileSystem.deleteFile(imageUri);
  }, [imageUri, storage.fileSystem]);

  return {
    image: data ?? null,
    isLoading: isPending,
    failure: error && (error instanceof UnreadableImageError ? 'unreadable' : variables.origin),
    loadFromCamera: (takePicture) =>
      mutate({
        origin: 'camera',
        getSourceImage: async () => ({ uri: (await takePicture()).uri, exifDateTime: null }),
      }),
    loadFromGallery: () =>
      mutate({
        origin: 'gallery',
        getSourceImage: () => pickGalleryImage(storage.database, imagePicker, target),
      }),
    discardImage: reset,
  };
}
