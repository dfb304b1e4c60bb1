import { z } from 'zod';

export const localDateSchema = z.iso.date();

export const localTimeSchema = z.iso.time({ precision: -1 });

/** The output of `Date.toISOString`. With one precision, string order is time order. */
export const timestampSchema = z.iso.datetime({ precision: 3 });

/** The fields of every stored record. Restore merges records by them. */
export const storedRecordSchema = z.object({ id: z.uuid(), updatedAt: timestampSchema });
