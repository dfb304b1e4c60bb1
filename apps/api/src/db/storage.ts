import { getTableName } from 'drizzle-orm';
import { RateLimiterMySQL } from 'rate-limiter-flexible';

import type { Storage } from '../dependencies.js';
import { createMysqlRepositories } from '../repositories/mysql/index.js';
import { createRateLimiters } from '../services/rate-limits.js';
import type { DatabaseConnection } from './connection.js';
import { rateLimits } from './schema.js';

export function createMysqlStorage({ database, databaseName, pool }: DatabaseConnection): Storage {
  return {
    repositories: createMysqlRepositories(database),
    rateLimiters: createRateLimiters(
      (options) =>
        new RateLimiterMySQL({
          ...options,
          storeClient: pool.pool,
          storeType: 'pool',
          dbName: databaseName,
          tableName: getTableName(rateLimits),
          tableCreated: true,
        }),
    ),
  };
}
