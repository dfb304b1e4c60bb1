import { addDays, type LocalDate } from '@psolace/core/dates';
import {
  type Dose,
  type DoseItem,
  findNextUnrecordedDate,
  getScheduleRevision,
  getTreatmentPeriod,
  listDoseItems,
  type Treatment,
} from '@psolace/core/treatments';

import type { Database } from '@/db/database';
import { findLastTakenDose, listDoses, listDosesDueFrom } from '@/db/repositories/doses';
import { listTreatments } from '@/db/repositories/treatments';

/** One treatment on one date. */
export interface TreatmentDay {
  treatment: Treatment;
  date: LocalDate;
  /** False before the start and after the end. */
  isInUse: boolean;
  isAsNeeded: boolean;
  items: DoseItem[];
  /** The last dose taken before `date`. Read only for injections and due doses that are not daily. */
  previousDose: Dose | null;
  /** The first unrecorded due date from today on. */
  nextDueDate: LocalDate | null;
}

/** Returns every treatment on `date`. The number of doses read does not grow with the diary. */
export async function listTreatmentDays(
  database: Database,
  date: LocalDate,
  today: LocalDate,
): Promise<TreatmentDay[]> {
  const range = { startDate: date, endDate: date };
  const treatments = await listTreatments(database);
  const doses = await listDoses(database, range);
  const dosesDueFromToday = await listDosesDueFrom(database, today);

  return Promise.all(
    treatments.map(async (treatment) => {
      const isInUse = getTreatmentPeriod(treatment, range) !== null;
      const scheduleType = getScheduleRevision(treatment, date).schedule.type;
      const items = listDoseItems(treatment, doses, range);
      const needsPreviousDose =
        treatment.kind === 'injection' ||
        (scheduleType !== 'daily' && items.some((item) => item.dose === null));
      return {
        treatment,
        date,
        isInUse,
        isAsNeeded: scheduleType === 'asNeeded',
        items,
        previousDose:
          isInUse && needsPreviousDose
            ? await findLastTakenDose(database, treatment.id, addDays(date, -1))
            : null,
        nextDueDate: findNextUnrecordedDate(treatment, dosesDueFromToday, today),
      };
    }),
  );
}
