import type { LocalDate } from '@psolace/core/dates';
import {
  appendScheduleRevision,
  changeStartDate,
  createEmptyTreatmentDraft,
  createScheduleRevision,
  createTreatmentValues,
  type Dose,
  getDefaultScheduleChange,
  getEarliestChangeDate,
  getLatestScheduleRevision,
  getMaxStartDate,
  toTreatmentDraft,
  type Treatment,
  type TreatmentDraft,
  type TreatmentFormLimits,
  type TreatmentFormValues,
  type TreatmentValues,
} from '@psolace/core/treatments';

import type { Database } from '@/db/database';
import { listTreatmentDoses } from '@/db/repositories/doses';
import { deleteDraft, findDraft } from '@/db/repositories/key-value';
import {
  deleteTreatment,
  findTreatment,
  insertTreatment,
  updateTreatment,
} from '@/db/repositories/treatments';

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
}

export function getTreatmentDraftKey(target: EditorTarget): string {
  return target.mode === 'add' ? 'treatment:add' : `treatment:${target.mode}:${target.treatmentId}`;
}

function createEditorSetup(
  mode: StoredTreatmentMode,
  treatment: Treatment,
  doses: Dose[],
  today: LocalDate,
): EditorSetup {
  const stored = { treatment, hasDoses: doses.length > 0 };
  const earliestDate = getEarliestChangeDate(treatment, doses, today);
  if (mode === 'schedule') {
    const change = getDefaultScheduleChange(treatment, earliestDate);
    return {
      stored,
      initialValues: toTreatmentDraft(treatment, change),
      limits: { minAnchorDate: earliestDate },
    };
  }

  const values = toTreatmentDraft(treatment, getLatestScheduleRevision(treatment));
  if (mode === 'restart') {
    return {
      initialValues: { ...values, startDate: earliestDate, anchorDate: earliestDate },
      limits: {},
    };
  }
  const maxStartDate = getMaxStartDate(treatment, stored.hasDoses);
  return { stored, initialValues: values, limits: { maxStartDate } };
}

/** Returns null when `target` names an unknown treatment. */
export async function loadEditorData(
  database: Database,
  target: EditorTarget,
  today: LocalDate,
): Promise<EditorData | null> {
  const draft = await findDraft<TreatmentDraft>(database, getTreatmentDraftKey(target));
  if (target.mode === 'add') {
    return { target, draft, initialValues: createEmptyTreatmentDraft(today), limits: {} };
  }
  const treatment = await findTreatment(database, target.treatmentId);
  const doses = await listTreatmentDoses(database, target.treatmentId);
  return treatment && { target, draft, ...createEditorSetup(target.mode, treatment, doses, today) };
}

/** Returns the revisions that determine the due dates once the edited schedule is saved. */
export function listRevisionsAfterSave(
  { stored, limits }: EditorData,
  change: Pick<TreatmentFormValues, 'anchorDate' | 'schedule'>,
): Treatment['scheduleRevisions'] {
  const revision = createScheduleRevision(change, limits.minAnchorDate ?? change.anchorDate);
  return stored ? appendScheduleRevision(stored.treatment.scheduleRevisions, revision) : [revision];
}

function getTreatmentChanges(
  editorData: EditorData,
  { treatment, hasDoses }: NonNullable<EditorData['stored']>,
  { anchorDate, schedule, ...details }: TreatmentFormValues,
): Partial<TreatmentValues> {
  if (editorData.target.mode === 'details') {
    return { ...details, ...changeStartDate(treatment, details.startDate, hasDoses) };
  }
  return {
    doseTimes: details.doseTimes,
    reminderEnabled: details.reminderEnabled,
    scheduleRevisions: listRevisionsAfterSave(editorData, { anchorDate, schedule }),
  };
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
      await updateTreatment(transaction, id, getTreatmentChanges(editorData, stored, values));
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
