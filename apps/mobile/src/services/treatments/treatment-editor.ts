import type { LocalDate } from '@psolace/core/dates';
import {
  type AnchoredSchedule,
  applyScheduleChange,
  changeStartDate,
  createEmptyTreatmentDraft,
  createTreatmentValues,
  findLastDoseDate,
  findShortGap,
  getDefaultRestart,
  getDefaultScheduleChange,
  getEarliestChangeDate,
  getLatestScheduleRevision,
  getMaxStartDate,
  type ShortGap,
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
  /** The date that the first dose of the edited schedule must not follow too closely. */
  lastDoseDate?: LocalDate | null;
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

async function loadEditorSetup(
  database: Database,
  mode: StoredTreatmentMode,
  treatment: Treatment,
  today: LocalDate,
): Promise<EditorSetup> {
  const lastTakenDose = await findLastTakenDose(database, treatment.id, today);
  const lastTakenDate = lastTakenDose?.date ?? null;
  if (mode === 'restart') {
    const restart = getDefaultRestart(treatment, lastTakenDose, today);
    return {
      initialValues: { ...toTreatmentDraft(treatment, restart), startDate: restart.anchorDate },
      limits: {},
      lastDoseDate: findLastDoseDate(treatment, today, lastTakenDate),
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
    lastDoseDate: lastTakenDate,
  };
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
  if (treatment === null) return null;
  return { target, draft, ...(await loadEditorSetup(database, target.mode, treatment, today)) };
}

/** Returns the revisions that determine the due dates once the edited schedule is saved. */
export function listRevisionsAfterSave(
  { stored, limits }: EditorData,
  { anchorDate, schedule }: AnchoredSchedule,
): Treatment['scheduleRevisions'] {
  const change = { anchorDate, schedule };
  if (!stored) return [{ ...change, effectiveDate: anchorDate }];
  return applyScheduleChange(stored.treatment, change, limits.minAnchorDate ?? anchorDate);
}

/** Returns null when saving `change` keeps the stored schedule, or leaves a full gap. */
export function findShortGapAfterSave(
  editorData: EditorData,
  change: AnchoredSchedule,
  today: LocalDate,
): ShortGap | null {
  const { target, stored, lastDoseDate = null } = editorData;
  if (target.mode === 'details') return null;
  const scheduleRevisions = listRevisionsAfterSave(editorData, change);
  if (scheduleRevisions === stored?.treatment.scheduleRevisions) return null;
  return findShortGap({ scheduleRevisions, stopDate: null }, lastDoseDate, today);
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
