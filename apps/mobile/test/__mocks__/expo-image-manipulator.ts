import type { PixelRectangle, Size } from '@psolace/core/photos';

import { encodeFakeImage, readFakeImage, writeCacheFile } from '../fake-images';

export const SaveFormat = { JPEG: 'jpeg' };

interface ImageRef extends Size {
  saveAsync: () => Promise<Size & { uri: string }>;
  release: () => void;
}

class ImageManipulatorContext {
  private readonly transforms: ((size: Size) => Size)[] = [];

  readonly release = jest.fn();

  constructor(private readonly uri: string) {}

  rotate(degrees: number): void {
    this.transforms.push(({ width, height }) =>
      degrees % 180 === 0 ? { width, height } : { width: height, height: width },
    );
  }

  /** Throws for a rectangle that overflows, as Android does. */
  crop({ originX, originY, width, height }: PixelRectangle): void {
    this.transforms.push((size) => {
      if (originX + width > size.width || originY + height > size.height) {
        throw new Error(`The crop rectangle exceeds the ${size.width}x${size.height} image`);
      }
      return { width, height };
    });
  }

  /** Upscales, and distorts when given both sides, as the package does. */
  resize(target: Partial<Size>): void {
    this.transforms.push(({ width, height }) => ({
      width: target.width ?? Math.floor(((target.height ?? height) * width) / height),
      height: target.height ?? Math.floor(((target.width ?? width) * height) / width),
    }));
  }

  async renderAsync(): Promise<ImageRef> {
    const { width, height } = await readFakeImage(this.uri);
    const size = this.transforms.reduce((input, transform) => transform(input), { width, height });
    return {
      ...size,
      release: jest.fn(),
      saveAsync: async () => ({
        ...size,
        uri: writeCacheFile('ImageManipulator', encodeFakeImage(size)),
      }),
    };
  }
}

export const ImageManipulator = {
  manipulate: (uri: string): ImageManipulatorContext => new ImageManipulatorContext(uri),
};
