import { Zip, ZipPassThrough } from 'fflate';

interface ZipWriter {
  addFile: (path: string, bytes: Uint8Array) => void;
  finishArchive: () => void;
}

/**
 * Passes each file to `appendBytes` as it is added, and keeps none of it in memory. Files are
 * stored: most bytes are JPEG, and deflating without a JIT blocks the UI for seconds.
 */
export function createZipWriter(appendBytes: (bytes: Uint8Array) => void): ZipWriter {
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    appendBytes(chunk);
  });

  return {
    addFile(path, bytes) {
      const file = new ZipPassThrough(path);
      zip.add(file);
      file.push(bytes, true);
    },
    finishArchive: () => zip.end(),
  };
}
