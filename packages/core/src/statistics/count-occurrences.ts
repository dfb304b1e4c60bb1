export interface Occurrence<Value> {
  value: Value;
  count: number;
}

/** Returns each distinct value with its count, most frequent first. */
export function countOccurrences<Value>(values: readonly Value[]): Occurrence<Value>[] {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return Array.from(counts, ([value, count]) => ({ value, count })).sort(
    (first, second) => second.count - first.count,
  );
}
