import * as v from 'valibot';

import {
  countDaysBetween,
  idSchema,
  isDateInRange,
  localDateSchema,
  storedRecordSchema,
} from '../dates';
import { createOptionalTextSchema } from '../text';
import { PROGRAM_DAY_COUNT, PROGRAM_TYPES, PROGRAM_WEEK_COUNT, WEEK_NUMBERS } from './program';

export const programRunSchema = v.pipe(
  v.object({
    ...storedRecordSchema.entries,
    type: v.picklist(PROGRAM_TYPES),
    startDate: localDateSchema,
    endDate: localDateSchema,
    status: v.picklist(['active', 'completed', 'ended']),
    /** The last day of a run that was ended early. */
    endedAt: v.nullable(localDateSchema),
    /** Becomes null when the treatment of a past run is deleted; `treatmentName` stays. */
    treatmentId: v.nullable(idSchema),
    treatmentName: createOptionalTextSchema(),
    readGuideWeeks: v.pipe(v.array(v.picklist(WEEK_NUMBERS)), v.maxLength(PROGRAM_WEEK_COUNT)),
  }),
  v.check(
    (run) => countDaysBetween(run.startDate, run.endDate) === PROGRAM_DAY_COUNT - 1,
    'endDate must be startDate + 55 days',
  ),
  v.check(
    (run) => (run.status === 'ended') === (run.endedAt !== null),
    'endedAt must be set if and only if status is "ended"',
  ),
  v.check(
    (run) => run.endedAt === null || isDateInRange(run.endedAt, run),
    'endedAt must be between startDate and endDate',
  ),
  v.check(
    (run) => run.type !== 'my_treatment' || run.status !== 'active' || run.treatmentId !== null,
    'treatmentId is required while a "my_treatment" run is active',
  ),
);
export type ProgramRun = v.InferOutput<typeof programRunSchema>;
