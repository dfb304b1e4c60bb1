import type { PixelRectangle, ResizeTarget, Size } from '@psolace/core/photos';
import {
  ImageManipulator as ExpoImageManipulator,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';

export interface ImageFile extends Size {
  uri: string;
}

/** Applied in this order. */
export interface ImageTransform {
  rotationDegrees?: number;
  crop?: PixelRectangle;
  resize?: ResizeTarget | null;
}

/** Both methods apply the EXIF orientation first, and reject when `uri` cannot be decoded. */
export interface ImageManipulator {
  readImageSize: (uri: string) => Promise<Size>;
  /** Encodes the pixels, without any metadata, to a new cache file that the caller must delete. */
  writeJpeg: (uri: string, transform: ImageTransform) => Promise<ImageFile>;
}

const JPEG_QUALITY = 0.85;

async function renderImage<Result>(
  uri: string,
  { rotationDegrees, crop, resize }: ImageTransform,
  readImage: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  const context = ExpoImageManipulator.manipulate(uri);
  try {
    if (rotationDegrees) context.rotate(rotationDegrees);
    if (crop) context.crop(crop);
    if (resize) context.resize(resize);
    const image = await context.renderAsync();
    return await readImage(image).finally(() => image.release());
  } finally {
    context.release();
  }
}

export const expoImageManipulator: ImageManipulator = {
  readImageSize: (uri) => renderImage(uri, {}, async ({ width, height }) => ({ width, height })),
  writeJpeg: (uri, transform) =>
    renderImage(uri, transform, (image) =>
      image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY }),
    ),
};
