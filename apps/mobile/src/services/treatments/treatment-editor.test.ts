import { buildDose, buildTreatment } from '@psolace/core/testing/treatments';
import { createTreatmentFormSchema, type TreatmentDraft } from '@psolace/core/treatments';
import { openTestDatabase } from '@test/test-diary';
import * as v from 'valibot';

import type { Database } from '@/db/database';
import { saveDraft } from '@/db/repositories/key-value';
import { listTreatments } from '@/db/repositories/treatments';
import { doses, drafts, treatments } from '@/db/schema';

import {
  deleteTreatmentAndDrafts,
  getTreatmentDraftKey,
  loadEditorData,
  saveEditorValues,
} from './treatment-editor';

const TODAY = '2027-01-09';
const treatment = buildTreatment({ stopDate: '2027-01-07', stopReason: 'sideEffects' });
const scheduleDraftKey = getTreatmentDraftKey({ mode: 'schedule', treatmentId: treatment.id });

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
  await database.insert(treatments).values(treatment);
  await database.insert(doses).values(buildDose(treatment));
});

async function saveEditor(mode: 'details' | 'restart', changes: Partial<TreatmentDraft> = {}) {
  const editorData = (await loadEditorData(database, { mode, treatmentId: treatment.id }, TODAY))!;
  const schema = createTreatmentFormSchema(editorData.limits);
  await saveEditorValues(
    database,
    editorData,
    v.parse(schema, { ...editorData.initialValues, ...changes }),
  );
}

describe('saveEditorValues', () => {
  it('changes only the edited details', async () => {
    await saveEditor('details', { name: '  Night cream ' });

    expect(await listTreatments(database)).toEqual([
      { ...treatment, name: 'Night cream', updatedAt: expect.any(String) },
    ]);
  });

  it('restarts a treatment as a new one and keeps the stopped one', async () => {
    await saveEditor('restart');

    expect(await listTreatments(database)).toMatchObject([
      treatment,
      { name: treatment.name, startDate: TODAY, stopDate: null },
    ]);
  });

  it('restarts on the day after a dose that is already recorded', async () => {
    await database.insert(doses).values(buildDose(treatment, { date: TODAY }));

    await saveEditor('restart');

    expect((await listTreatments(database)).at(-1)?.startDate).toBe('2027-01-10');
  });

  it('deletes the draft of another mode of the same treatment', async () => {
    await saveDraft(database, scheduleDraftKey, { name: treatment.name });

    await saveEditor('details');

    expect(await database.$count(drafts)).toBe(0);
  });
});

describe('deleteTreatmentAndDrafts', () => {
  it.each([
    ['treatments', treatments],
    ['doses', doses],
    ['drafts', drafts],
  ])('leaves no row in %s', async (_tableName, table) => {
    await saveDraft(database, scheduleDraftKey, { name: treatment.name });

    await deleteTreatmentAndDrafts(database, treatment.id);

    expect(await database.$count(table)).toBe(0);
  });
});
