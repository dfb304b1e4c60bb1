import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** The state behind the expo-file-system mock: an app container in a temporary directory. */
export const deviceStorage = {
  /** While true, creating, writing and moving a file throw. */
  isFull: false,
  /** The content that the file picker returns. Null cancels the picker. */
  pickedFileBytes: null as Uint8Array | null,
};

let containerPath: string | undefined;

export function getContainerPath(): string {
  if (containerPath === undefined) {
    containerPath = fs.mkdtempSync(path.join(tmpdir(), 'psolace-container-'));
    for (const name of ['Documents', 'Caches', 'tmp']) fs.mkdirSync(path.join(containerPath, name));
  }
  return containerPath;
}

/** Returns the path of every file in the container, such as `Caches/Print/a.pdf`, sorted. */
export function listContainerFiles(): string[] {
  return fs
    .readdirSync(getContainerPath(), { recursive: true, encoding: 'utf8' })
    .filter((filePath) => fs.statSync(path.join(getContainerPath(), filePath)).isFile())
    .sort();
}

/** Changes the container's path, as an iOS app update does. */
export function relocateContainer(): void {
  const previousPath = getContainerPath();
  containerPath = `${previousPath}-updated`;
  fs.renameSync(previousPath, containerPath);
}

export function resetDeviceStorage(): void {
  if (containerPath !== undefined) fs.rmSync(containerPath, { recursive: true, force: true });
  containerPath = undefined;
  deviceStorage.isFull = false;
  deviceStorage.pickedFileBytes = null;
}
