import { Mutex } from 'async-mutex';

/**
 * Held from writing a photo's files until its row is stored. In between, the files look like
 * orphans, which the cleanup at launch deletes under the same mutex.
 */
export const photoFileMutex = new Mutex();
