import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import { runSystemDialog } from './system-dialog';

/** A cache file from the camera or gallery. It can hold location data, so delete it after use. */
export interface SourceImage {
  uri: string;
  /** EXIF `DateTimeOriginal`, as `YYYY:MM:DD HH:mm:ss`. */
  exifDateTime: string | null;
}

export interface ImagePicker {
  /** Shows the system picker, which needs no permission. Returns null on cancel. */
  pickImage: () => Promise<SourceImage | null>;
  /** Returns, once, the image that was picked after Android destroyed the app's activity. */
  takePendingImage: () => Promise<SourceImage | null>;
}

function toSourceImage({ assets }: ImagePickerResult): SourceImage | null {
  const asset = assets?.[0];
  if (!asset) return null;
  const exifDateTime: unknown = asset.exif?.DateTimeOriginal;
  return { uri: asset.uri, exifDateTime: typeof exifDateTime === 'string' ? exifDateTime : null };
}

export const expoImagePicker: ImagePicker = {
  async pickImage() {
    const result = await runSystemDialog(() =>
      launchImageLibraryAsync({ mediaTypes: ['images'], exif: true }),
    );
    return toSourceImage(result);
  },

  async takePendingImage() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? toSourceImage(result) : null;
  },
};
