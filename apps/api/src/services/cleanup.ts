import type { Logger } from 'pino';

import { HOUR_MS } from '../durations.js';
import type { Repositories } from '../repositories/index.js';

export async function deleteExpiredRows({ sessions, signInCodes }: Repositories): Promise<void> {
  const now = new Date();
  await Promise.all([sessions.deleteExpired(now), signInCodes.deleteExpired(now)]);
}

/** Runs now and then hourly. The deletes are idempotent, so every instance may run them. */
export function scheduleCleanup(repositories: Repositories, logger: Logger): NodeJS.Timeout {
  function runCleanup(): void {
    deleteExpiredRows(repositories).catch((error: unknown) => {
      logger.warn({ error }, 'Failed to delete expired sessions and codes');
    });
  }

  runCleanup();
  return setInterval(runCleanup, HOUR_MS);
}
