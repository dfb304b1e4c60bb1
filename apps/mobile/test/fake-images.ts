import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';

/** The mocks of the camera, picker and manipulator exchange this as JSON in place of pixels. */
export interface FakeImage {
  width: number;
  height: number;
  exif?: Record<string, string | number>;
}

export function encodeFakeImage(image: FakeImage): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(image));
}

/** Rejects for a missing file and for any other content. */
export async function readFakeImage(uri: string): Promise<FakeImage> {
  return JSON.parse(Buffer.from(await new File(uri).bytes()).toString()) as FakeImage;
}

/** Writes a file where the Expo package of `directoryName` would, and returns its URI. */
export function writeCacheFile(directoryName: string, bytes: Uint8Array): string {
  const file = new File(Paths.cache, directoryName, `${randomUUID()}.jpg`);
  file.create({ intermediates: true });
  file.write(bytes);
  return file.uri;
}
