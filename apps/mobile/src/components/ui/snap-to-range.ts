import type { NumericRange } from '@psolace/core/entries';

/** Returns the value of `range` that is nearest to `value`. */
export function snapToRange(value: number, { min, max, step }: NumericRange): number {
  return Math.min(max, Math.max(min, Math.round(value / step) * step));
}
