import { addDays, type LocalDate } from '@psolace/core/dates';
import {
  createTreatmentValues,
  type Dose,
  INJECTION_SITES,
  listDoseSlots,
  type Treatment,
  type TreatmentFormValues,
  type TreatmentValues,
} from '@psolace/core/treatments';

import { createRecordFields } from '@/db/record-fields';
import { insertTreatment } from '@/db/repositories/treatments';
import { doses } from '@/db/schema/treatments';

import { insertRows, type SampleContext } from './sample-context';

const CREAM_AGE_DAYS = 34;
const OINTMENT_STOP_AGE_DAYS = 46;
const INJECTION_INTERVAL_DAYS = 14;
const DAYS_UNTIL_INJECTION = 3;

/** One dose in this many is skipped, or has no record. */
const SKIPPED_DOSE_PERIOD = 23;
const UNRECORDED_DOSE_PERIOD = 16;

function createSampleTreatment(
  values: Pick<TreatmentFormValues, 'name' | 'kind' | 'dosage' | 'startDate' | 'schedule'> &
    Partial<TreatmentFormValues>,
): TreatmentValues {
  return createTreatmentValues({
    anchorDate: values.startDate,
    doseTimes: ['08:00', '20:00'],
    reminderEnabled: false,
    ...values,
  });
}

function listSampleTreatments({ today, dayCount }: SampleContext): TreatmentValues[] {
  const firstDate = addDays(today, 1 - dayCount);
  const injectionCount = Math.max(1, Math.floor(dayCount / INJECTION_INTERVAL_DAYS));

  const cream = createSampleTreatment({
    name: 'Evening cream',
    kind: 'topical',
    dosage: 'A thin layer',
    startDate: addDays(today, -Math.min(CREAM_AGE_DAYS, dayCount - 1)),
    schedule: { type: 'daily', dosesPerDay: 1, courseDayCount: null },
    doseTimes: ['20:00', '22:00'],
  });
  const injection = createSampleTreatment({
    name: 'Injection pen',
    kind: 'injection',
    dosage: '1 pen',
    startDate: addDays(firstDate, -100),
    anchorDate: addDays(today, DAYS_UNTIL_INJECTION - injectionCount * INJECTION_INTERVAL_DAYS),
    schedule: { type: 'interval', intervalDayCount: INJECTION_INTERVAL_DAYS, loadingWeeks: [] },
  });
  const ointment: TreatmentValues = {
    ...createSampleTreatment({
      name: 'Coal tar ointment',
      kind: 'topical',
      dosage: null,
      startDate: addDays(firstDate, -200),
      anchorDate: firstDate,
      schedule: { type: 'daily', dosesPerDay: 2, courseDayCount: null },
    }),
    stopDate: addDays(today, -OINTMENT_STOP_AGE_DAYS),
    stopReason: 'notWorking',
    stopNote: 'My elbows kept flaring, and it stained the sheets.',
  };
  return dayCount > OINTMENT_STOP_AGE_DAYS ? [cream, injection, ointment] : [cream, injection];
}

function listSampleDoses(treatment: Treatment, today: LocalDate): Dose[] {
  const pastRange = { startDate: treatment.startDate, endDate: addDays(today, -1) };
  return listDoseSlots(treatment, [], pastRange)
    .filter((_, index) => (index + 1) % UNRECORDED_DOSE_PERIOD !== 0)
    .map(({ treatmentId, dueDate, dueTime, slotIndex }, index) => {
      const isTaken = (index + 1) % SKIPPED_DOSE_PERIOD !== 0;
      const site = INJECTION_SITES[index % INJECTION_SITES.length] ?? null;
      return {
        ...createRecordFields(),
        treatmentId,
        dueDate,
        slotIndex,
        status: isTaken ? 'taken' : 'skipped',
        date: dueDate,
        time: isTaken ? dueTime : null,
        injectionSite: isTaken && treatment.kind === 'injection' ? site : null,
      };
    });
}

export async function insertSampleTreatments(context: SampleContext): Promise<void> {
  const { database, today } = context;
  for (const values of listSampleTreatments(context)) {
    const treatment = await insertTreatment(database, values);
    await insertRows(database, doses, listSampleDoses(treatment, today));
  }
}
