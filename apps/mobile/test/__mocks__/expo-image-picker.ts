import type { ImagePickerOptions, ImagePickerResult } from 'expo-image-picker';

import { deviceMedia } from '../device-media';
import { encodeFakeImage, type FakeImage, writeCacheFile } from '../fake-images';

/** The size is 0, as the package may report it. */
function buildResult(bytes: Uint8Array, exif?: FakeImage['exif']): ImagePickerResult {
  const uri = writeCacheFile('ImagePicker', bytes);
  return { canceled: false, assets: [{ uri, width: 0, height: 0, exif }] };
}

export const launchImageLibraryAsync = jest.fn(
  async (options: ImagePickerOptions): Promise<ImagePickerResult> => {
    const image = deviceMedia.galleryImage;
    if (image === null) return { canceled: true, assets: null };
    if (image === 'corrupt') return buildResult(Uint8Array.of(0xff, 0xd8));
    return buildResult(encodeFakeImage(image), options.exif ? image.exif : undefined);
  },
);

export async function getPendingResultAsync(): Promise<ImagePickerResult | null> {
  const image = deviceMedia.pendingGalleryImage;
  deviceMedia.pendingGalleryImage = null;
  return image && buildResult(encodeFakeImage(image), image.exif);
}
