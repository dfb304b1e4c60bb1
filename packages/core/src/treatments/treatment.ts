import * as v from 'valibot';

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

export const treatmentDetailsSchema = v.object({
  name: createTextSchema(1, TREATMENT_NAME_MAX_LENGTH),
  kind: v.picklist(TREATMENT_KINDS),
  /** The dose as free text, such as "15 mg". */
  dosage: createOptionalTextSchema(DOSAGE_MAX_LENGTH),
  startDate: localDateSchema,
  /** Indexed by `slotIndex`. Only a twice-daily schedule uses the second time. */
  doseTimes: v.strictTuple([localTimeSchema, localTimeSchema]),
  reminderEnabled: v.boolean(),
});

export const treatmentStopSchema = v.object({
  /** The first date on which no dose is due. */
  stopDate: localDateSchema,
  stopReason: v.picklist(STOP_REASONS),
  stopNote: createOptionalTextSchema(),
});
export type TreatmentStop = v.InferOutput<typeof treatmentStopSchema>;

export const treatmentSchema = v.pipe(
  v.object({
    ...storedRecordSchema.entries,
    ...treatmentDetailsSchema.entries,
    scheduleRevisions: v.pipe(
      v.tupleWithRest([scheduleRevisionSchema], scheduleRevisionSchema),
      v.check(
        (revisions) => isInEffectiveDateOrder(revisions),
        'scheduleRevisions must be in ascending effectiveDate order',
      ),
    ),
    stopDate: v.nullable(treatmentStopSchema.entries.stopDate),
    stopReason: v.nullable(treatmentStopSchema.entries.stopReason),
    stopNote: treatmentStopSchema.entries.stopNote,
  }),
  v.check(
    ({ startDate, stopDate }) => stopDate === null || stopDate >= startDate,
    'stopDate must not be before startDate',
  ),
  v.check(
    ({ stopDate, stopReason }) => (stopDate === null) === (stopReason === null),
    'stopDate and stopReason must be set together',
  ),
);
export type Treatment = v.InferOutput<typeof treatmentSchema>;

export type TreatmentValues = Omit<Treatment, 'id' | 'updatedAt'>;

/** The fields that determine a treatment's due dates. */
export type TreatmentTimeline = Pick<Treatment, 'scheduleRevisions' | 'stopDate'>;
