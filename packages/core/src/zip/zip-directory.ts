// fflate has no random-access reader. Its `unzipSync` needs the whole archive in memory, and its
// streaming `Unzip` finds the end of a streamed entry by scanning for signatures, which also occur
// inside JPEG data. This module reads the central directory instead (PKWARE APPNOTE, section 4.3).
import { strFromU8 } from 'fflate';

import { type ByteSource, toDataView } from './byte-source';
import { ZipError } from './zip-error';

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_LENGTH = 22;
const COMMENT_MAX_LENGTH = 0xffff;
const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_HEADER_LENGTH = 46;
const DIRECTORY_MAX_LENGTH = 32_000_000;
const ENCRYPTED_FLAG = 1;
const ZIP64_MARKER = 0xffffffff;
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;

export interface ZipEntry {
  /** Relative, with forward slashes. */
  path: string;
  isDeflated: boolean;
  checksum: number;
  compressedByteCount: number;
  byteCount: number;
  headerOffset: number;
}

async function readEndRecord(source: ByteSource): Promise<DataView> {
  const tailLength = Math.min(source.byteCount, END_RECORD_LENGTH + COMMENT_MAX_LENGTH);
  const tail = await source.readRange(source.byteCount - tailLength, tailLength);
  const view = toDataView(tail);
  for (let offset = tail.length - END_RECORD_LENGTH; offset >= 0; offset -= 1) {
    if (view.getUint32(offset, true) === END_RECORD_SIGNATURE) {
      return toDataView(tail.subarray(offset));
    }
  }
  throw new ZipError('truncated', 'source has no end of central directory record');
}

function parsePath(nameBytes: Uint8Array): string {
  // PowerShell's Compress-Archive writes backslashes.
  const path = strFromU8(nameBytes).replaceAll('\\', '/');
  if (/^(\/|[a-z]:)/i.test(path) || path.split('/').includes('..')) {
    throw new ZipError('unsafePath', `path "${path}" leads outside the archive`);
  }
  return path;
}

function parseEntry(bytes: Uint8Array): { entry: ZipEntry; length: number } {
  const header = toDataView(bytes);
  if (bytes.length < ENTRY_HEADER_LENGTH || header.getUint32(0, true) !== ENTRY_SIGNATURE) {
    throw new ZipError('corrupt', 'central directory entry has no signature');
  }
  const method = header.getUint16(10, true);
  const nameEnd = ENTRY_HEADER_LENGTH + header.getUint16(28, true);
  const entry = {
    path: parsePath(bytes.subarray(ENTRY_HEADER_LENGTH, nameEnd)),
    isDeflated: method === DEFLATE_METHOD,
    checksum: header.getInt32(16, true),
    compressedByteCount: header.getUint32(20, true),
    byteCount: header.getUint32(24, true),
    headerOffset: header.getUint32(42, true),
  };
  if (
    header.getUint16(8, true) & ENCRYPTED_FLAG ||
    (method !== STORED_METHOD && method !== DEFLATE_METHOD) ||
    entry.byteCount === ZIP64_MARKER
  ) {
    throw new ZipError('unsupportedZip', `"${entry.path}" is encrypted, ZIP64 or not deflated`);
  }
  return { entry, length: nameEnd + header.getUint16(30, true) + header.getUint16(32, true) };
}

export async function listZipEntries(source: ByteSource): Promise<ZipEntry[]> {
  if (strFromU8(await source.readRange(0, 2)) !== 'PK') {
    throw new ZipError('notZip', 'source does not start with "PK"');
  }
  const endRecord = await readEndRecord(source);
  const directoryLength = endRecord.getUint32(12, true);
  const directoryOffset = endRecord.getUint32(16, true);
  if (directoryOffset === ZIP64_MARKER) throw new ZipError('unsupportedZip', 'source is ZIP64');
  if (directoryLength > Math.min(DIRECTORY_MAX_LENGTH, source.byteCount - directoryOffset)) {
    throw new ZipError('corrupt', `central directory length ${directoryLength} is out of range`);
  }

  const directory = await source.readRange(directoryOffset, directoryLength);
  const entries: ZipEntry[] = [];
  for (let offset = 0; offset < directory.length;) {
    const { entry, length } = parseEntry(directory.subarray(offset));
    entries.push(entry);
    offset += length;
  }
  return entries;
}
