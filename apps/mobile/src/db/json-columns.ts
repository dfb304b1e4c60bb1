import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** Selects `column` as one array. For thousands of rows, that is twice as fast as JSON rows. */
export function aggregateColumn<Value = number>(column: SQLWrapper): SQL<Value[]> {
  return sql`json_group_array(${column})`.mapWith((json: string) => JSON.parse(json) as Value[]);
}
