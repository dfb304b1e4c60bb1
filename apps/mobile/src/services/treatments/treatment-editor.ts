import type { LocalDate } from '@psolace/core/dates';
import {
  createEmptyTreatmentDraft,
  createTreatmentValues,
  getDefaultRestart,
  getDefaultScheduleChange,
  getEarliestChangeDate,
  getLatestScheduleRevision,
  getMaxStartDate,
  type MedicinePeriod,
  toTreatmentDraft,
  type Treatment,
  type TreatmentDraft,
  type TreatmentFormLimits,
  type TreatmentFormValues,
  type TreatmentValues,
} from '@psolace/core/treatments';

import type { Database } from '@/db/database';
import { findLastTakenDose, listDosesDueFrom, listLatestDoses } from '@/db/repositories/doses';
import { deleteDraft, findDraft } from '@/db/repositories/key-value';
import {
  deleteTreatment,
  insertTreatment,
  listTreatments,
  updateTreatment,
} from '@/db/repositories/treatments';

import { listRevisionsAfterSave } from './edited-schedule';

/** The modes that open on a stored treatment. `restart` adds a copy of it. */
const STORED_TREATMENT_MODES = ['restart', 'details', 'schedule'] as const;
type StoredTreatmentMode = (typeof STORED_TREATMENT_MODES)[number];

export type EditorTarget = { mode: 'add' } | { mode: StoredTreatmentMode; treatmentId: string };

interface EditorSetup {
  initialValues: TreatmentDraft;
  limits: TreatmentFormLimits;
  /** What saving updates. Without it, saving inserts a treatment. */
  stored?: { treatment: Treatment; hasDoses: boolean };
}

export interface EditorData extends EditorSetup {
  target: EditorTarget;
  draft: TreatmentDraft | null;
  /** Every stored treatment, for the check of the gap between doses. */
  periods: (Treatment & MedicinePeriod)[];
}

export function getTreatmentDraftKey(target: EditorTarget): string {
  return target.mode === 'add' ? 'treatment:add' : `treatment:${target.mode}:${target.treatmentId}`;
}

async function loadEditorSetup(
  database: Database,
  mode: StoredTreatmentMode,
  treatment: Treatment,
  today: LocalDate,
): Promise<EditorSetup> {
  if (mode === 'restart') {
    const lastTakenDose = await findLastTakenDose(database, treatment.id, today);
    const restart = getDefaultRestart(treatment, lastTakenDose, today);
    return {
      initialValues: { ...toTreatmentDraft(treatment, restart), startDate: restart.anchorDate },
      limits: {},
    };
  }

  const latestDoses = [
    ...(await listLatestDoses(database, treatment.id, today, 1)),
    ...(await listDosesDueFrom(database, today)),
  ].filter((dose) => dose.treatmentId === treatment.id);
  const stored = { treatment, hasDoses: latestDoses.length > 0 };
  if (mode === 'details') {
    return {
      stored,
      initialValues: toTreatmentDraft(treatment, getLatestScheduleRevision(treatment)),
      limits: { maxStartDate: getMaxStartDate(treatment, stored.hasDoses) },
    };
  }

  const earliestDate = getEarliestChangeDate(treatment, latestDoses, today);
  return {
    stored,
    initialValues: toTreatmentDraft(treatment, getDefaultScheduleChange(treatment, earliestDate)),
    limits: { minAnchorDate: earliestDate },
  };
}

async function listPeriods(database: Database, today: LocalDate): Promise<EditorData['periods']> {
  return Promise.all(
    (await listTreatments(database)).map(async (treatment) => ({
      ...treatment,
      lastTakenDate: (await findLastTakenDose(database, treatment.id, today))?.date ?? null,
    })),
  );
}

/** Returns null when `target` names an unknown treatment. */
export async function loadEditorData(
  database: Database,
  target: EditorTarget,
  today: LocalDate,
): Promise<EditorData | null> {
  const draft = await findDraft<TreatmentDraft>(database, getTreatmentDraftKey(target));
  const periods = await listPeriods(database, today);
  if (target.mode === 'add') {
    return { target, draft, periods, initialValues: createEmptyTreatmentDraft(today), limits: {} };
  }
  const treatment = periods.find(({ id }) => id === target.treatmentId);
  if (!treatment) return null;
  const setup = await loadEditorSetup(database, target.mode, treatment, today);
  return { target, draft, periods, ...setup };
}

function getTreatmentChanges(
  editorData: EditorData,
  values: TreatmentFormValues,
): Partial<TreatmentValues> {
  const { name, kind, dosage, startDate, doseTimes, reminderEnabled } = values;
  const scheduleRevisions = listRevisionsAfterSave(editorData, values);
  const details = editorData.target.mode === 'details' && { name, kind, dosage, startDate };
  return { ...details, doseTimes, reminderEnabled, scheduleRevisions };
}

async function deleteTreatmentDrafts(database: Database, treatmentId: string): Promise<void> {
  for (const mode of STORED_TREATMENT_MODES) {
    await deleteDraft(database, getTreatmentDraftKey({ mode, treatmentId }));
  }
}

export async function saveEditorValues(
  database: Database,
  editorData: EditorData,
  values: TreatmentFormValues,
): Promise<void> {
  const { target, stored } = editorData;
  await database.transaction(async (transaction) => {
    if (stored) {
      const { id } = stored.treatment;
      await updateTreatment(transaction, id, getTreatmentChanges(editorData, values));
      // The other modes' drafts hold copies of the fields that this save has changed.
      await deleteTreatmentDrafts(transaction, id);
    } else {
      await insertTreatment(transaction, createTreatmentValues(values));
      await deleteDraft(transaction, getTreatmentDraftKey(target));
    }
  });
}

export async function deleteTreatmentAndDrafts(
  database: Database,
  treatmentId: string,
): Promise<void> {
  await database.transaction(async (transaction) => {
    await deleteTreatment(transaction, treatmentId);
    await deleteTreatmentDrafts(transaction, treatmentId);
  });
}
