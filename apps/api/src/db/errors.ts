import { DrizzleQueryError } from 'drizzle-orm';
import type { QueryError } from 'mysql2';

const UNAVAILABLE_ERROR_CODES = [
  'ER_SERVER_SHUTDOWN',
  'ER_CON_COUNT_ERROR',
  'ER_QUERY_INTERRUPTED',
];

function getDriverError(error: unknown): Partial<QueryError> {
  const driverError = error instanceof DrizzleQueryError ? error.cause : error;
  return driverError instanceof Error ? driverError : {};
}

export function getMysqlErrorCode(error: unknown): string | undefined {
  return getDriverError(error).code;
}

export function hasMysqlErrorCode(error: unknown, code: string): boolean {
  return getMysqlErrorCode(error) === code;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  // mysql2 sets `fatal` on every error that ends or prevents a connection.
  return (
    getDriverError(error).fatal === true ||
    UNAVAILABLE_ERROR_CODES.some((code) => hasMysqlErrorCode(error, code))
  );
}
