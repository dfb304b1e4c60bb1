import * as v from 'valibot';

interface NumberLimits {
  min: number;
  max: number;
  step?: number;
}

/** A multiple of `step` from `min` to `max`. The default step accepts integers. */
export function createNumberSchema({ min, max, step = 1 }: NumberLimits): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max), v.multipleOf(step));
}
