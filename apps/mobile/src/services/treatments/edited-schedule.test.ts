import { buildDose, buildTreatment, buildWeeklySchedule } from '@psolace/core/testing/treatments';
import { openTestDatabase } from '@test/test-diary';

import type { Database } from '@/db/database';
import { doses, treatments } from '@/db/schema';

import { findShortGapAfterSave } from './edited-schedule';
import { type EditorTarget, loadEditorData } from './treatment-editor';

const TODAY = '2027-01-09';
const schedule = buildWeeklySchedule([1]);
const stopped = buildTreatment({ name: 'Tablet', schedule, stopDate: TODAY, stopReason: 'other' });

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
  await database.insert(treatments).values(stopped);
  await database.insert(doses).values(buildDose(stopped, { dueDate: null, date: '2027-01-08' }));
});

async function findGap(target: EditorTarget, name: string, startDate = TODAY) {
  const editorData = await loadEditorData(database, target, TODAY);
  const values = { name, startDate, anchorDate: startDate, schedule };
  return findShortGapAfterSave(editorData!, values, TODAY);
}

describe('findShortGapAfterSave', () => {
  it('counts from the last dose of a medicine that is added again', async () => {
    expect(await findGap({ mode: 'add' }, 'tablet ')).toEqual({
      previousDate: '2027-01-08',
      dueDate: '2027-01-11',
      dayCount: 3,
    });
  });

  it('ignores the doses of another medicine', async () => {
    expect(await findGap({ mode: 'add' }, 'Pen')).toBeNull();
  });

  it('checks a restart under another name', async () => {
    const gap = await findGap({ mode: 'restart', treatmentId: stopped.id }, 'Tablet 15 mg');

    expect(gap?.dayCount).toBe(3);
  });

  it('checks a restarted treatment whose start date is moved earlier', async () => {
    const restarted = buildTreatment({ name: 'Tablet', schedule, startDate: '2027-01-15' });
    await database.insert(treatments).values(restarted);

    const gap = await findGap({ mode: 'details', treatmentId: restarted.id }, 'Tablet');

    expect(gap?.dayCount).toBe(3);
  });

  it('returns null for details that keep the start date', async () => {
    const restarted = buildTreatment({ name: 'Tablet', schedule, startDate: TODAY });
    await database.insert(treatments).values(restarted);

    expect(await findGap({ mode: 'details', treatmentId: restarted.id }, 'Tablet')).toBeNull();
  });
});
