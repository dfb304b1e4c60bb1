import { getTableName } from 'drizzle-orm';
import { RateLimiterMySQL } from 'rate-limiter-flexible';

import type { RateLimitOptions } from '../services/rate-limits.js';
import type { DatabaseConnection } from './connection.js';
import { rateLimits } from './schema.js';

export function createMysqlRateLimiter(
  { pool, databaseName }: DatabaseConnection,
  options: RateLimitOptions,
): RateLimiterMySQL {
  return new RateLimiterMySQL({
    ...options,
    storeClient: pool.pool,
    storeType: 'pool',
    dbName: databaseName,
    tableName: getTableName(rateLimits),
    tableCreated: true,
  });
}
