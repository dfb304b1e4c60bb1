import type { LocalDate } from '@psolace/core/dates';
import {
  appendScheduleRevision,
  createDoseValues,
  type Dose,
  type DoseAnswer,
  type DoseItem,
  type DoseSlotMatch,
  getEnclosingDueRange,
  matchDoseSlots,
  type ScheduleRevision,
  type Treatment,
} from '@psolace/core/treatments';

import type { Database } from '@/db/database';
import {
  deleteDose,
  findLastTakenDose,
  listDoses,
  listDosesDueFrom,
  upsertDose,
} from '@/db/repositories/doses';
import { updateTreatment } from '@/db/repositories/treatments';

export interface DoseChange {
  /** The treatment and the item as they were before the change, which is what Undo restores. */
  treatment: Treatment;
  item: DoseItem;
  answer: DoseAnswer;
  /** Moves the later dates after a late dose. */
  scheduleRevision?: ScheduleRevision;
}

export interface DoseFormData extends DoseSlotMatch {
  previousDose: Dose | null;
  /** The records that a schedule shift must not detach. */
  dosesDueFromToday: Dose[];
}

/** Loads what the form needs for a dose taken on `date`. `doseId` is the record being edited. */
export async function loadDoseFormData(
  database: Database,
  treatment: Treatment,
  { date, today, doseId }: { date: LocalDate; today: LocalDate; doseId?: string },
): Promise<DoseFormData> {
  const nearbyDoses = await listDoses(database, getEnclosingDueRange(treatment, date));
  return {
    ...matchDoseSlots(treatment, nearbyDoses, date),
    previousDose: await findLastTakenDose(database, treatment.id, date, doseId),
    dosesDueFromToday: await listDosesDueFrom(database, today),
  };
}

/** Returns the id of the dose's record. */
export function applyDoseChange(
  database: Database,
  { treatment, item, answer, scheduleRevision }: DoseChange,
): Promise<string> {
  return database.transaction(async (transaction) => {
    if (scheduleRevision) {
      await updateTreatment(transaction, treatment.id, {
        scheduleRevisions: appendScheduleRevision(treatment.scheduleRevisions, scheduleRevision),
      });
    }
    const values = createDoseValues(treatment.id, item, answer, new Date());
    return upsertDose(transaction, values, item.dose?.id);
  });
}

export async function revertDoseChange(
  database: Database,
  { treatment, item, scheduleRevision, doseId }: DoseChange & { doseId: string },
): Promise<void> {
  await database.transaction(async (transaction) => {
    if (scheduleRevision) {
      const { id, scheduleRevisions } = treatment;
      await updateTreatment(transaction, id, { scheduleRevisions });
    }
    if (item.dose) await upsertDose(transaction, item.dose, doseId);
    else await deleteDose(transaction, doseId);
  });
}
