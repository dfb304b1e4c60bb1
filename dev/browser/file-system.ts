import type { FileSystem } from '@/adapters/file-system';

const ROOT_NAME = 'app-files';

let workerPromise: Promise<unknown> | undefined;

/**
 * Files live in Cache Storage, and a service worker serves each at its URI. A cache can only be
 * listed whole, so temporary files have their own.
 */
async function openFileCache(uri: string): Promise<Cache> {
  await (workerPromise ??= navigator.serviceWorker
    .register('/file-system-worker.js')
    .then(() => navigator.serviceWorker.ready));
  return caches.open(uri.startsWith(buildUri(['cache'])) ? 'cache' : 'document');
}

function buildUri(pathSegments: string[]): string {
  return new URL([ROOT_NAME, ...pathSegments].join('/'), location.origin).href;
}

/** In a browser, the camera, picker and manipulator return blob: and data: URIs. */
function isStoredFile(uri: string): boolean {
  return uri.startsWith(buildUri([]));
}

export async function readBlob(uri: string): Promise<Blob> {
  const response = isStoredFile(uri)
    ? await (await openFileCache(uri)).match(uri)
    : await fetch(uri);
  if (!response) throw new Error(`No file exists at uri ${uri}`);
  return response.blob();
}

async function writeBlob(uri: string, blob: Blob): Promise<void> {
  await (await openFileCache(uri)).put(uri, new Response(blob));
}

async function deleteFile(uri: string): Promise<void> {
  if (isStoredFile(uri)) await (await openFileCache(uri)).delete(uri);
  else URL.revokeObjectURL(uri);
}

async function listDescendantUris(directoryUri: string): Promise<string[]> {
  const requests = await (await openFileCache(directoryUri)).keys();
  return requests.map(({ url }) => url).filter((url) => url.startsWith(`${directoryUri}/`));
}

function showFileInput(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

export const browserFileSystem: FileSystem = {
  getDocumentUri: (...pathSegments) => buildUri(['document', ...pathSegments]),
  getCacheUri: (...pathSegments) => buildUri(['cache', ...pathSegments]),
  readBytes: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
  writeBytes: (uri, bytes) => writeBlob(uri, new Blob([bytes.slice()])),
  deleteFile,
  excludeFromBackup: () => Promise.resolve(),

  async listFileNames(directoryUri) {
    return (await listDescendantUris(directoryUri))
      .map((uri) => decodeURIComponent(uri.slice(directoryUri.length + 1)))
      .filter((path) => !path.includes('/'));
  },

  async readBase64(uri) {
    const bytes = await browserFileSystem.readBytes(uri);
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },

  async moveFile(sourceUri, destinationUri) {
    await writeBlob(destinationUri, await readBlob(sourceUri));
    await deleteFile(sourceUri);
  },

  async deleteDirectory(uri) {
    await Promise.all((await listDescendantUris(uri)).map(deleteFile));
  },

  async openReader(uri) {
    const blob = await readBlob(uri);
    return {
      byteCount: blob.size,
      readRange: async (offset, length) =>
        new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
      close: () => Promise.resolve(),
    };
  },

  async openWriter(uri) {
    const chunks: Blob[] = [];
    return {
      appendBytes: (bytes) => chunks.push(new Blob([bytes.slice()])),
      close: () => writeBlob(uri, new Blob(chunks)),
    };
  },

  async pickFile() {
    const file = await showFileInput();
    return file ? { byteCount: file.size, saveCopy: (uri) => writeBlob(uri, file) } : null;
  },
};
