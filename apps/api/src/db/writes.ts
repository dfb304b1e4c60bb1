import pRetry from 'p-retry';

import type { Database } from './connection.js';
import { hasMysqlErrorCode } from './errors.js';

/** An account deletion cascades through every table, so it can deadlock with any other write. */
export function retryOnDeadlock<Result>(write: () => PromiseLike<Result>): Promise<Result> {
  return pRetry(write, {
    retries: 5,
    minTimeout: 10,
    randomize: true,
    shouldRetry: (error) => hasMysqlErrorCode(error, 'ER_LOCK_DEADLOCK'),
  });
}

export function runTransaction<Result>(
  database: Database,
  callback: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return retryOnDeadlock(() => database.transaction(callback));
}

/** Returns false when `insert` violates a unique key. */
export async function insertUnlessDuplicate(insert: PromiseLike<unknown>): Promise<boolean> {
  try {
    await insert;
    return true;
  } catch (error) {
    if (hasMysqlErrorCode(error, 'ER_DUP_ENTRY')) return false;
    throw error;
  }
}
