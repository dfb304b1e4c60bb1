import { z } from 'zod';

import { localDateSchema, storedRecordSchema, timestampSchema } from '../dates';
import { DLQI_ITEMS, DLQI_MAX_ITEM_SCORE } from './dlqi-items';
import { calculateDlqiTotal, DLQI_BANDS, getDlqiBand } from './dlqi-score';

const answersSchema = z
  .array(z.int().min(0).max(DLQI_MAX_ITEM_SCORE).nullable())
  .length(DLQI_ITEMS.length)
  .refine(
    (answers) =>
      DLQI_ITEMS.every((item, index) => item.allowsNotRelevant || answers[index] !== null),
    'answers to items 1 and 2 must not be null',
  );

export const dlqiResponseSchema = storedRecordSchema
  .extend({
    completedAt: timestampSchema,
    /** The local date at `completedAt`. */
    date: localDateSchema,
    answers: answersSchema,
    total: z.int(),
    band: z.enum(DLQI_BANDS),
  })
  .refine(({ answers, total }) => total === calculateDlqiTotal(answers), {
    path: ['total'],
    error: 'total must equal the sum of answers',
  })
  .refine(({ total, band }) => band === getDlqiBand(total), {
    path: ['band'],
    error: 'band must contain total',
  });
export type DlqiResponse = z.infer<typeof dlqiResponseSchema>;
