import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { concatenateBytes, createByteSource } from '../../test/zip';
import { createZipWriter, listZipEntries, readZipEntry } from '.';
import { toDataView } from './byte-source';

type Files = Record<string, Uint8Array>;

const TEXT = strToU8('redness '.repeat(100));

function writeArchive(files: Files): Uint8Array {
  const chunks: Uint8Array[] = [];
  const writer = createZipWriter((chunk) => chunks.push(chunk));
  for (const [path, bytes] of Object.entries(files)) writer.addFile(path, bytes);
  writer.finishArchive();
  return concatenateBytes(chunks);
}

async function readArchive(archive: Uint8Array): Promise<Files> {
  const source = createByteSource(archive);
  const files: Files = {};
  for (const entry of await listZipEntries(source)) {
    files[entry.path] = await readZipEntry(source, entry);
  }
  return files;
}

function getFirstDirectoryEntry(archive: Uint8Array): DataView {
  return toDataView(archive.subarray(toDataView(archive).getUint32(archive.length - 6, true)));
}

describe('createZipWriter', () => {
  it('writes an archive that another reader opens', () => {
    expect(unzipSync(writeArchive({ 'a/b.txt': TEXT }))).toEqual({ 'a/b.txt': TEXT });
  });

  it('emits a file before the archive is finished', () => {
    const chunks: Uint8Array[] = [];

    createZipWriter((chunk) => chunks.push(chunk)).addFile('a.txt', TEXT);

    expect(chunks).toContainEqual(TEXT);
  });
});

describe('listZipEntries', () => {
  it.each(['', 'date,redness\r\n'])('rejects the text %j as notZip', async (text) => {
    await expect(readArchive(strToU8(text))).rejects.toMatchObject({ code: 'notZip' });
  });

  it('rejects an archive cut at any length as truncated', async () => {
    const archive = zipSync({ 'a.txt': TEXT });

    for (let length = 2; length < archive.length; length += 1) {
      await expect(readArchive(archive.subarray(0, length))).rejects.toMatchObject({
        code: 'truncated',
      });
    }
  });

  it.each(['../a', 'photos/../../a', '/etc/a', 'C:\\a', '..\\a'])(
    'rejects the path %s as unsafePath',
    async (path) => {
      await expect(readArchive(zipSync({ [path]: TEXT }))).rejects.toMatchObject({
        code: 'unsafePath',
      });
    },
  );

  it('rejects an encrypted entry as unsupportedZip', async () => {
    const archive = zipSync({ 'a.txt': TEXT });
    getFirstDirectoryEntry(archive).setUint16(8, 1, true);

    await expect(readArchive(archive)).rejects.toMatchObject({ code: 'unsupportedZip' });
  });
});

describe('readZipEntry', () => {
  it.each([
    ['stored', writeArchive],
    ['deflated', zipSync],
  ])('returns the bytes of %s entries', async (_method, createArchive) => {
    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 80_000, size: 'max' }), async (bytes) => {
        const files = { first: bytes, empty: new Uint8Array(), last: TEXT };

        expect(await readArchive(createArchive(files))).toEqual(files);
      }),
      { numRuns: 5 },
    );
  });

  it('reads a stored entry that contains ZIP signatures', async () => {
    const files = { nested: writeArchive({ 'a.txt': TEXT }), last: TEXT };

    expect(await readArchive(writeArchive(files))).toEqual(files);
  });

  it('rejects a changed byte as corrupt', async () => {
    const archive = writeArchive({ 'a.txt': TEXT });
    archive[100] = 0;

    await expect(readArchive(archive)).rejects.toMatchObject({ code: 'corrupt' });
  });

  it('rejects an entry that inflates past its declared size as corrupt', async () => {
    const archive = zipSync({ 'a.txt': TEXT });
    getFirstDirectoryEntry(archive).setUint32(24, 10, true);

    await expect(readArchive(archive)).rejects.toMatchObject({ code: 'corrupt' });
  });
});
