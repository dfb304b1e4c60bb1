import { z } from 'zod';

import { localDateSchema } from '../dates';
import { listSlotIndexes } from './due-dates';
import { type Schedule, scheduleSchema } from './schedule';
import { type Treatment, treatmentDetailsSchema, type TreatmentValues } from './treatment';

function hasOrderedDoseTimes(values: {
  schedule: Schedule;
  doseTimes: Treatment['doseTimes'];
}): boolean {
  const [firstTime, secondTime] = values.doseTimes;
  return listSlotIndexes(values.schedule).length < 2 || firstTime < secondTime;
}

/** The editor's fields. Adding shows them all; editing and a schedule change each show a part. */
export const treatmentFormSchema = treatmentDetailsSchema
  .extend({ schedule: scheduleSchema, anchorDate: localDateSchema })
  .refine(hasOrderedDoseTimes, { path: ['doseTimes'] })
  .refine(({ startDate, anchorDate }) => anchorDate >= startDate, { path: ['anchorDate'] });
export type TreatmentFormValues = z.infer<typeof treatmentFormSchema>;

export function createTreatmentValues({
  schedule,
  anchorDate,
  ...details
}: TreatmentFormValues): TreatmentValues {
  return {
    ...details,
    scheduleRevisions: [{ effectiveDate: anchorDate, anchorDate, schedule }],
    stopDate: null,
    stopReason: null,
    stopNote: null,
  };
}
