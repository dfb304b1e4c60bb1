import * as v from 'valibot';

export const idSchema = v.pipe(v.string(), v.uuid());

export const localDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  // `isoDate` accepts day 31 in every month.
  v.check((date) => new Date(date).getUTCDate() === Number(date.slice(-2))),
);

export const localTimeSchema = v.pipe(v.string(), v.isoTime());

/** The output of `Date.toISOString`. With one precision, string order is time order. */
export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((timestamp) => new Date(timestamp).toJSON() === timestamp),
);

/** The fields of every stored record. Restore merges records by them. */
export const storedRecordSchema = v.object({ id: idSchema, updatedAt: timestampSchema });
