import { type SQL, sql, type Subquery } from 'drizzle-orm';

import type { Database } from './database';

/**
 * Returns `rowJson` for each of `rows`, in their order. The rows travel as one JSON value: for ten
 * years, that is several times faster than transferring and mapping each cell.
 */
export async function selectJsonRows<Row>(
  database: Database,
  rows: Subquery,
  rowJson: SQL,
): Promise<Row[]> {
  const [result] = await database
    .select({ json: sql<string>`json_group_array(${rowJson})` })
    .from(rows);
  return JSON.parse(result?.json ?? '[]') as Row[];
}
