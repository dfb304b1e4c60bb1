import * as v from 'valibot';

import { type LocalDate, localDateSchema } from '../dates';
import { listSlotIndexes } from './due-dates';
import type { AnchoredSchedule } from './schedule';
import {
  EMPTY_SCHEDULE_DRAFT,
  type ScheduleDraft,
  scheduleDraftSchema,
  toScheduleDraft,
} from './schedule-draft';
import { type Treatment, treatmentDetailsSchema, type TreatmentValues } from './treatment';

type TreatmentDetails = v.InferOutput<typeof treatmentDetailsSchema>;

export type TreatmentFormValues = TreatmentDetails & AnchoredSchedule;

/** A treatment being edited: its kind and schedule may still be unset. */
export type TreatmentDraft = Omit<TreatmentFormValues, 'kind' | 'schedule'> & {
  kind: Treatment['kind'] | null;
  schedule: ScheduleDraft;
};

export interface TreatmentFormLimits {
  maxStartDate?: LocalDate;
  /** Defaults to the form's `startDate`. */
  minAnchorDate?: LocalDate;
}

function hasOrderedDoseTimes({ schedule, doseTimes }: TreatmentFormValues): boolean {
  return listSlotIndexes(schedule).length < 2 || doseTimes[0] < doseTimes[1];
}

export function createTreatmentFormSchema({
  maxStartDate,
  minAnchorDate,
}: TreatmentFormLimits): v.GenericSchema<TreatmentDraft, TreatmentFormValues> {
  return v.pipe(
    v.object({
      ...treatmentDetailsSchema.entries,
      anchorDate: localDateSchema,
      schedule: scheduleDraftSchema,
    }),
    v.forward(v.check(hasOrderedDoseTimes), ['doseTimes']),
    v.forward(
      v.check(({ startDate }) => startDate <= (maxStartDate ?? startDate)),
      ['startDate'],
    ),
    v.forward(
      v.check(({ startDate, anchorDate }) => anchorDate >= (minAnchorDate ?? startDate)),
      ['anchorDate'],
    ),
  );
}

export function createEmptyTreatmentDraft(today: LocalDate): TreatmentDraft {
  return {
    name: '',
    kind: null,
    dosage: null,
    startDate: today,
    anchorDate: today,
    schedule: EMPTY_SCHEDULE_DRAFT,
    doseTimes: ['08:00', '20:00'],
    reminderEnabled: false,
  };
}

export function toTreatmentDraft(
  treatment: Treatment,
  { anchorDate, schedule }: AnchoredSchedule,
): TreatmentDraft {
  return {
    ...v.parse(treatmentDetailsSchema, treatment),
    anchorDate,
    schedule: toScheduleDraft(schedule),
  };
}

export function createTreatmentValues({
  schedule,
  anchorDate,
  ...details
}: TreatmentFormValues): TreatmentValues {
  return {
    ...details,
    scheduleRevisions: [{ effectiveDate: details.startDate, anchorDate, schedule }],
    stopDate: null,
    stopReason: null,
    stopNote: null,
  };
}
