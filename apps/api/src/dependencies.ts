import type { Logger } from 'pino';

import type { Mailer } from './mail/mailer.js';
import type { Repositories } from './repositories/index.js';
import type { RateLimiters } from './services/rate-limits.js';

export interface Dependencies {
  repositories: Repositories;
  rateLimiters: RateLimiters;
  mailer: Mailer;
  logger: Logger;
  /** The operator's address, shown with the community guidelines. */
  contactEmail: string;
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
  trustedProxyCount: number;
}
