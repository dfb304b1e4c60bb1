import CRC32 from 'crc-32';
import { Inflate } from 'fflate';

import { type ByteSource, toDataView } from './byte-source';
import type { ZipEntry } from './zip-directory';
import { ZipError } from './zip-error';

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const LOCAL_HEADER_LENGTH = 30;

/** Deflate expands at most 1,032 times, so a chunk yields at most 34 MB before it is checked. */
const INFLATE_CHUNK_LENGTH = 32_768;

async function findDataOffset(source: ByteSource, entry: ZipEntry): Promise<number> {
  const header = toDataView(await source.readRange(entry.headerOffset, LOCAL_HEADER_LENGTH));
  if (
    header.byteLength < LOCAL_HEADER_LENGTH ||
    header.getUint32(0, true) !== LOCAL_HEADER_SIGNATURE
  ) {
    throw new ZipError('corrupt', `"${entry.path}" has no local header`);
  }
  const nameLength = header.getUint16(26, true);
  const extraFieldLength = header.getUint16(28, true);
  return entry.headerOffset + LOCAL_HEADER_LENGTH + nameLength + extraFieldLength;
}

/** `inflateSync` either has no output limit or, given `out`, truncates without an error. */
async function inflateEntry(
  source: ByteSource,
  entry: ZipEntry,
  dataOffset: number,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(entry.byteCount);
  let outputLength = 0;
  const inflater = new Inflate((chunk) => {
    // Throws as soon as the output exceeds the declared size.
    bytes.set(chunk, outputLength);
    outputLength += chunk.length;
  });

  for (let offset = 0; offset < entry.compressedByteCount; offset += INFLATE_CHUNK_LENGTH) {
    const length = Math.min(INFLATE_CHUNK_LENGTH, entry.compressedByteCount - offset);
    const chunk = await source.readRange(dataOffset + offset, length);
    try {
      inflater.push(chunk, offset + length === entry.compressedByteCount);
    } catch {
      throw new ZipError('corrupt', `"${entry.path}" does not inflate to ${entry.byteCount} bytes`);
    }
  }
  return bytes;
}

/** Returns the verified content. It allocates `entry.byteCount` bytes: check that value first. */
export async function readZipEntry(source: ByteSource, entry: ZipEntry): Promise<Uint8Array> {
  const dataOffset = await findDataOffset(source, entry);
  const bytes = entry.isDeflated
    ? await inflateEntry(source, entry, dataOffset)
    : await source.readRange(dataOffset, entry.byteCount);
  // fflate verifies no checksum and does not export its CRC-32.
  if (CRC32.buf(bytes) !== entry.checksum) {
    throw new ZipError('corrupt', `"${entry.path}" does not match its CRC-32`);
  }
  return bytes;
}
