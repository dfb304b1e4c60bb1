import { z } from 'zod';

import { localDateSchema, localTimeSchema, storedRecordSchema } from '../dates';
import { DOSE_STATUSES, INJECTION_SITES, SLOT_INDEXES } from './treatment-fields';

export const doseSchema = storedRecordSchema.extend({
  treatmentId: z.uuid(),
  /** With `slotIndex`, the scheduled dose that this record answers. Null for an unscheduled dose. */
  dueDate: localDateSchema.nullable(),
  slotIndex: z.literal(SLOT_INDEXES),
  status: z.enum(DOSE_STATUSES),
  /** Differs from `dueDate` for a dose taken early or late. */
  date: localDateSchema,
  /** Null when the dose was recorded on a later day, or skipped. */
  time: localTimeSchema.nullable(),
  injectionSite: z.enum(INJECTION_SITES).nullable(),
});
export type Dose = z.infer<typeof doseSchema>;

export type DoseValues = Omit<Dose, 'id' | 'updatedAt'>;

/** Derives an entry's `treatmentTaken` from the doses of its date. Null when none is recorded. */
export function getTreatmentTaken(dosesOfDate: readonly Dose[]): boolean | null {
  return dosesOfDate.length === 0 ? null : dosesOfDate.some((dose) => dose.status === 'taken');
}
