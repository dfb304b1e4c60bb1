import type { FileSystem } from '@/adapters/file-system';
import type { ImageManipulator } from '@/adapters/image-manipulator';
import type { Database } from '@/db/database';

/** The dependencies of the operations on one account's photos. */
export interface PhotoStorage {
  database: Database;
  fileSystem: FileSystem;
  imageManipulator: ImageManipulator;
  userId: string;
}
