import { z } from 'zod';

import { localDateSchema, localTimeSchema, storedRecordSchema } from '../dates';
import { createOptionalTextSchema, createTextSchema } from '../text';
import { type ScheduleRevision, scheduleRevisionSchema } from './schedule';

export const TREATMENT_KINDS = [
  'topical',
  'tablet',
  'injection',
  'infusion',
  'phototherapy',
  'other',
] as const;
export type TreatmentKind = (typeof TREATMENT_KINDS)[number];

export const STOP_REASONS = [
  'notWorking',
  'sideEffects',
  'improved',
  'courseFinished',
  'doctorAdvice',
  'costOrSupply',
  'other',
] as const;
export type StopReason = (typeof STOP_REASONS)[number];

export const TREATMENT_NAME_MAX_LENGTH = 60;
export const DOSAGE_MAX_LENGTH = 100;

function isInEffectiveDateOrder(revisions: ScheduleRevision[]): boolean {
  return revisions.every(
    ({ effectiveDate }, index) => effectiveDate > (revisions[index - 1]?.effectiveDate ?? ''),
  );
}

export const treatmentDetailsSchema = z.object({
  name: createTextSchema(1, TREATMENT_NAME_MAX_LENGTH),
  kind: z.enum(TREATMENT_KINDS),
  /** The dose as free text, such as "15 mg". */
  dosage: createOptionalTextSchema(DOSAGE_MAX_LENGTH),
  startDate: localDateSchema,
  /** Indexed by `slotIndex`. Only a twice-daily schedule uses the second time. */
  doseTimes: z.tuple([localTimeSchema, localTimeSchema]),
  reminderEnabled: z.boolean(),
});
export type TreatmentDetails = z.infer<typeof treatmentDetailsSchema>;

export const treatmentSchema = storedRecordSchema
  .extend({
    ...treatmentDetailsSchema.shape,
    scheduleRevisions: z
      .tuple([scheduleRevisionSchema], scheduleRevisionSchema)
      .refine(isInEffectiveDateOrder, 'scheduleRevisions must be in ascending effectiveDate order'),
    /** The first date on which no dose is due. */
    stopDate: localDateSchema.nullable(),
    stopReason: z.enum(STOP_REASONS).nullable(),
    stopNote: createOptionalTextSchema(),
  })
  .refine(
    ({ startDate, stopDate }) => stopDate === null || stopDate >= startDate,
    'stopDate must not be before startDate',
  )
  .refine(
    ({ stopDate, stopReason }) => (stopDate === null) === (stopReason === null),
    'stopDate and stopReason must be set together',
  );
export type Treatment = z.infer<typeof treatmentSchema>;

export type TreatmentValues = Omit<Treatment, 'id' | 'updatedAt'>;

/** The fields that determine a treatment's due dates. */
export type TreatmentTimeline = Pick<Treatment, 'scheduleRevisions' | 'stopDate'>;
