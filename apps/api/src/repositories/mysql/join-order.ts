import { type Column, type SQL, sql } from 'drizzle-orm';

/**
 * As the first selected field, makes MySQL read the tables in the order written. It otherwise
 * starts from the smallest one and sorts every row for each page. Drizzle has no STRAIGHT_JOIN.
 */
export function forceJoinOrder(sequence: Column): SQL<number> {
  return sql<number>`straight_join ${sequence}`;
}
