import { z } from 'zod';

import { countDaysBetween, isDateInRange, localDateSchema, storedRecordSchema } from '../dates';
import { createOptionalTextSchema } from '../text';
import { PROGRAM_DAY_COUNT, PROGRAM_TYPES, PROGRAM_WEEK_COUNT, WEEK_NUMBERS } from './program';

export const programRunSchema = storedRecordSchema
  .extend({
    type: z.enum(PROGRAM_TYPES),
    startDate: localDateSchema,
    endDate: localDateSchema,
    status: z.enum(['active', 'completed', 'ended']),
    /** The last day of a run that was ended early. */
    endedAt: localDateSchema.nullable(),
    /** Becomes null when the treatment of a past run is deleted; `treatmentName` stays. */
    treatmentId: z.uuid().nullable(),
    treatmentName: createOptionalTextSchema(),
    readGuideWeeks: z.array(z.literal(WEEK_NUMBERS)).max(PROGRAM_WEEK_COUNT),
  })
  .refine((run) => countDaysBetween(run.startDate, run.endDate) === PROGRAM_DAY_COUNT - 1, {
    error: 'endDate must be startDate + 55 days',
  })
  .refine((run) => (run.status === 'ended') === (run.endedAt !== null), {
    error: 'endedAt must be set if and only if status is "ended"',
  })
  .refine((run) => run.endedAt === null || isDateInRange(run.endedAt, run), {
    error: 'endedAt must be between startDate and endDate',
  })
  .refine(
    (run) => run.type !== 'my_treatment' || run.status !== 'active' || run.treatmentId !== null,
    { error: 'treatmentId is required while a "my_treatment" run is active' },
  );
export type ProgramRun = z.infer<typeof programRunSchema>;
