import type { Logger } from 'pino';

import type { Mailer } from './mail/mailer.js';
import type { Repositories } from './repositories/index.js';
import type { RateLimiters } from './services/rate-limits.js';

/** All of the server's state. Instances that share it are interchangeable. */
export interface Storage {
  repositories: Repositories;
  rateLimiters: RateLimiters;
}

export interface Dependencies extends Storage {
  mailer: Mailer;
  logger: Logger;
  /** The operator's address, shown with the community guidelines. */
  contactEmail: string;
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
  trustedProxyCount: number;
}
