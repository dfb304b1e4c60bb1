import { z } from 'zod';

import { localDateSchema, localTimeSchema, storedRecordSchema } from '../dates';
import { createOptionalTextSchema, createTextSchema } from '../text';
import { type ScheduleRevision, scheduleRevisionSchema } from './schedule';
import {
  DOSAGE_MAX_LENGTH,
  STOP_REASONS,
  TREATMENT_KINDS,
  TREATMENT_NAME_MAX_LENGTH,
} from './treatment-fields';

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

export const treatmentStopSchema = z.object({
  /** The first date on which no dose is due. */
  stopDate: localDateSchema,
  stopReason: z.enum(STOP_REASONS),
  stopNote: createOptionalTextSchema(),
});
export type TreatmentStop = z.infer<typeof treatmentStopSchema>;

export const treatmentSchema = storedRecordSchema
  .extend({
    ...treatmentDetailsSchema.shape,
    scheduleRevisions: z
      .tuple([scheduleRevisionSchema], scheduleRevisionSchema)
      .refine(isInEffectiveDateOrder, 'scheduleRevisions must be in ascending effectiveDate order'),
    stopDate: treatmentStopSchema.shape.stopDate.nullable(),
    stopReason: treatmentStopSchema.shape.stopReason.nullable(),
    stopNote: treatmentStopSchema.shape.stopNote,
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
