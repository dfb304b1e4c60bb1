import type { ByteSource } from '../src/zip';

export function createByteSource(bytes: Uint8Array): ByteSource {
  return {
    byteCount: bytes.length,
    readRange: (offset, length) => Promise.resolve(bytes.subarray(offset, offset + length)),
  };
}

export function concatenateBytes(chunks: Uint8Array[]): Uint8Array {
  return Uint8Array.from(chunks.flatMap((chunk) => Array.from(chunk)));
}
