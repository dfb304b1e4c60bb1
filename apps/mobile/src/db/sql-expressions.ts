import type { DateRange } from '@psolace/core/dates';
import { between, type Column, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** SQLite's LIMIT for every row. */
export const NO_LIMIT = -1;

/** Without `range`, there is no condition. */
export function buildRangeCondition(column: Column, range?: DateRange): SQL | undefined {
  return range && between(column, range.startDate, range.endDate);
}

/** Unlike `sum`, SQLite's `total` is 0 without rows. */
export function buildTotal(column: Column): SQL<number> {
  return sql<number>`total(${column})`;
}

/**
 * Selects `column` of every row as one array. For ten years of rows, one JSON value is several
 * times faster than transferring and mapping each cell.
 */
export function aggregateColumn<Value = number>(column: SQLWrapper): SQL<Value[]> {
  return sql`json_group_array(${column})`.mapWith((json: string) => JSON.parse(json) as Value[]);
}
