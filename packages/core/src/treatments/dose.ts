import * as v from 'valibot';

import { idSchema, localDateSchema, localTimeSchema, storedRecordSchema } from '../dates';
import { DOSE_STATUSES, INJECTION_SITES, SLOT_INDEXES } from './treatment-fields';

export const doseSchema = v.object({
  ...storedRecordSchema.entries,
  treatmentId: idSchema,
  /** With `slotIndex`, the scheduled dose that this record answers. Null for an unscheduled dose. */
  dueDate: v.nullable(localDateSchema),
  slotIndex: v.picklist(SLOT_INDEXES),
  status: v.picklist(DOSE_STATUSES),
  /** Differs from `dueDate` for a dose taken early or late. */
  date: localDateSchema,
  /** Null when the dose was recorded on a later day, or skipped. */
  time: v.nullable(localTimeSchema),
  injectionSite: v.nullable(v.picklist(INJECTION_SITES)),
});
export type Dose = v.InferOutput<typeof doseSchema>;

export type DoseValues = Omit<Dose, 'id' | 'updatedAt'>;

/** Derives an entry's `treatmentTaken` from the doses of its date. Null when none is recorded. */
export function getTreatmentTaken(dosesOfDate: readonly Dose[]): boolean | null {
  return dosesOfDate.length === 0 ? null : dosesOfDate.some((dose) => dose.status === 'taken');
}
