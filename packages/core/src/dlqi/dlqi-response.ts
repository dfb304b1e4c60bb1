import * as v from 'valibot';

import { localDateSchema, storedRecordSchema, timestampSchema } from '../dates';
import { createNumberSchema } from '../text';
import { DLQI_ITEMS, DLQI_MAX_ITEM_SCORE } from './dlqi-items';
import { calculateDlqiTotal, DLQI_BANDS, getDlqiBand } from './dlqi-score';

const answersSchema = v.pipe(
  v.array(v.nullable(createNumberSchema({ min: 0, max: DLQI_MAX_ITEM_SCORE }))),
  v.length(DLQI_ITEMS.length),
  v.check(
    (answers) =>
      DLQI_ITEMS.every((item, index) => item.allowsNotRelevant || answers[index] !== null),
    'answers to items 1 and 2 must not be null',
  ),
);

export const dlqiResponseSchema = v.pipe(
  v.object({
    ...storedRecordSchema.entries,
    completedAt: timestampSchema,
    /** The local date at `completedAt`. */
    date: localDateSchema,
    answers: answersSchema,
    total: v.number(),
    band: v.picklist(DLQI_BANDS),
  }),
  v.forward(
    v.check(
      ({ answers, total }) => total === calculateDlqiTotal(answers),
      'total must equal the sum of answers',
    ),
    ['total'],
  ),
  v.forward(
    v.check(({ total, band }) => band === getDlqiBand(total), 'band must contain total'),
    ['band'],
  ),
);
export type DlqiResponse = v.InferOutput<typeof dlqiResponseSchema>;
