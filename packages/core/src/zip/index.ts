export type { ByteSource } from './byte-source';
export { listZipEntries, type ZipEntry } from './zip-directory';
export { readZipEntry } from './zip-entry';
export { ZipError } from './zip-error';
export { createZipWriter } from './zip-writer';
