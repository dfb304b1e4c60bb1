import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { deviceStorage, getContainerPath } from '../device-storage';

type PathSegment = string | { uri: string };

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

export const Paths = {
  get document(): Directory {
    return new Directory(pathToFileURL(getContainerPath()).href, 'Documents');
  },
  get cache(): Directory {
    return new Directory(pathToFileURL(getContainerPath()).href, 'Caches');
  },
  join(root: PathSegment, ...names: string[]): string {
    const rootPath = fileURLToPath(typeof root === 'string' ? root : root.uri);
    return pathToFileURL(path.join(rootPath, ...names)).href;
  },
};

function assertFreeSpace(): void {
  if (deviceStorage.isFull) throw new Error('ENOSPC: no space left on device');
}

class FileSystemNode {
  uri: string;

  constructor(root: PathSegment, ...names: string[]) {
    this.uri = Paths.join(root, ...names);
  }

  protected get localPath(): string {
    return fileURLToPath(this.uri);
  }

  get name(): string {
    return path.basename(this.localPath);
  }

  get exists(): boolean {
    return fs.existsSync(this.localPath);
  }

  get parentDirectory(): Directory {
    return new Directory(this, '..');
  }

  /** Throws for a missing path, as the package does. */
  delete(): void {
    fs.rmSync(this.localPath, { recursive: true });
  }
}

export class Directory extends FileSystemNode {
  create({ intermediates = false, idempotent = false } = {}): void {
    if (!this.exists) fs.mkdirSync(this.localPath, { recursive: intermediates });
    else if (!idempotent) throw new Error(`Directory ${this.uri} already exists`);
  }

  list(): (Directory | File)[] {
    return fs
      .readdirSync(this.localPath, { withFileTypes: true })
      .map((child) => new (child.isDirectory() ? Directory : File)(this, child.name));
  }
}

class FileHandle {
  offset = 0;

  constructor(private readonly descriptor: number) {}

  get size(): number {
    return fs.fstatSync(this.descriptor).size;
  }

  readBytes(length: number): Uint8Array {
    const bytes = new Uint8Array(Math.max(0, Math.min(length, this.size - this.offset)));
    this.offset += fs.readSync(this.descriptor, bytes, 0, bytes.length, this.offset);
    return bytes;
  }

  writeBytes(bytes: Uint8Array): void {
    assertFreeSpace();
    this.offset += fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.offset);
  }

  close(): void {
    fs.closeSync(this.descriptor);
  }
}

export class File extends FileSystemNode {
  static async pickFileAsync(): Promise<{ result: File | null; canceled: boolean }> {
    if (!deviceStorage.pickedFileBytes) return { result: null, canceled: true };
    const result = new File(pathToFileURL(getContainerPath()).href, 'tmp', 'picked-file');
    fs.writeFileSync(result.localPath, deviceStorage.pickedFileBytes);
    return { result, canceled: false };
  }

  get size(): number {
    return fs.statSync(this.localPath).size;
  }

  create({ intermediates = false, overwrite = false } = {}): void {
    assertFreeSpace();
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    fs.writeFileSync(this.localPath, '', { flag: overwrite ? 'w' : 'wx' });
  }

  write(content: string | Uint8Array): void {
    assertFreeSpace();
    fs.writeFileSync(this.localPath, content);
  }

  async bytes(): Promise<Uint8Array> {
    const { buffer, byteOffset, length } = fs.readFileSync(this.localPath);
    return new Uint8Array(buffer, byteOffset, length);
  }

  async base64(): Promise<string> {
    return fs.readFileSync(this.localPath, 'base64');
  }

  async copy(destination: File): Promise<void> {
    assertFreeSpace();
    fs.copyFileSync(this.localPath, destination.localPath);
  }

  async move(destination: File, { overwrite = false } = {}): Promise<void> {
    assertFreeSpace();
    if (destination.exists && !overwrite) throw new Error(`File ${destination.uri} already exists`);
    // Both platforms delete the destination before they look for the source.
    fs.rmSync(destination.localPath, { force: true });
    fs.renameSync(this.localPath, destination.localPath);
    this.uri = destination.uri;
  }

  /** Throws for a missing file in either mode, as iOS does. */
  open(mode: string): FileHandle {
    return new FileHandle(fs.openSync(this.localPath, mode === FileMode.ReadOnly ? 'r' : 'r+'));
  }
}
