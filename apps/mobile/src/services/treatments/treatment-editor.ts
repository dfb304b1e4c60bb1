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
  /** Set when saving updates a stored treatment. Otherwise saving inserts one. */
  update?: {
    treatmentId: string;
    getChanges: (values: TreatmentFormValues) => Partial<TreatmentValues>;
  };
}

export interface EditorData extends EditorSetup {
  target: EditorTarget;
  draft: TreatmentDraft | null;
}

export function getTreatmentDraftKey(target: EditorTarget): string {
  return target.mode === 'add' ? 'treatment:add' : `treatment:${target.mode}:${target.treatmentId}`;
}

function createRestartSetup(treatment: Treatment, today: LocalDate): EditorSetup {
  const { schedule } = getLatestScheduleRevision(treatment);
  const values = toTreatmentDraft(treatment, { schedule, anchorDate: today });
  return { initialValues: { ...values, startDate: today }, limits: {} };
}

function createDetailsSetup(treatment: Treatment, hasDoses: boolean): EditorSetup {
  return {
    initialValues: toTreatmentDraft(treatment, getLatestScheduleRevision(treatment)),
    limits: { maxStartDate: getMaxStartDate(treatment, hasDoses) },
    update: {
      treatmentId: treatment.id,
      getChanges: ({ schedule, anchorDate, ...details }) => ({
        ...details,
        ...changeStartDate(treatment, details.startDate, hasDoses),
      }),
    },
  };
}

function createScheduleSetup(treatment: Treatment, doses: Dose[], today: LocalDate): EditorSetup {
  const earliestDate = getEarliestChangeDate(treatment, doses, today);
  return {
    initialValues: toTreatmentDraft(treatment, getDefaultScheduleChange(treatment, earliestDate)),
    limits: { minAnchorDate: earliestDate },
    update: {
      treatmentId: treatment.id,
      getChanges: (values) => ({
        doseTimes: values.doseTimes,
        reminderEnabled: values.reminderEnabled,
        scheduleRevisions: appendScheduleRevision(
          treatment.scheduleRevisions,
          createScheduleRevision(values, earliestDate),
        ),
      }),
    },
  };
}

async function loadEditorSetup(
  database: Database,
  target: EditorTarget,
  today: LocalDate,
): Promise<EditorSetup | null> {
  if (target.mode === 'add') return { initialValues: createEmptyTreatmentDraft(today), limits: {} };

  const treatment = await findTreatment(database, target.treatmentId);
  if (treatment === null) return null;
  if (target.mode === 'restart') return createRestartSetup(treatment, today);

  const doses = await listTreatmentDoses(database, treatment.id);
  return target.mode === 'details'
    ? createDetailsSetup(treatment, doses.length > 0)
    : createScheduleSetup(treatment, doses, today);
}

/** Returns null when `target` names an unknown treatment. */
export async function loadEditorData(
  database: Database,
  target: EditorTarget,
  today: LocalDate,
): Promise<EditorData | null> {
  const setup = await loadEditorSetup(database, target, today);
  const draft = await findDraft<TreatmentDraft>(database, getTreatmentDraftKey(target));
  return setup && { ...setup, target, draft };
}

async function deleteTreatmentDrafts(database: Database, treatmentId: string): Promise<void> {
  for (const mode of STORED_TREATMENT_MODES) {
    await deleteDraft(database, getTreatmentDraftKey({ mode, treatmentId }));
  }
}

export async function saveEditorValues(
  database: Database,
  { target, update }: EditorData,
  values: TreatmentFormValues,
): Promise<void> {
  await database.transaction(async (transaction) => {
    if (update) {
      await updateTreatment(transaction, update.treatmentId, update.getChanges(values));
      // The other modes' drafts hold copies of the fields that this save has changed.
      await deleteTreatmentDrafts(transaction, update.treatmentId);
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
