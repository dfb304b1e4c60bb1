export interface ByteSource {
  byteCount: number;
  /** Returns fewer than `length` bytes only at the end of the source. */
  readRange: (offset: number, length: number) => Promise<Uint8Array>;
}

export function toDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
