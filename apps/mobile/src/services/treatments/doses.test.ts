import { buildDose, buildIntervalSchedule, buildTreatment } from '@psolace/core/testing/treatments';
import { createUnscheduledItem, type DoseItem } from '@psolace/core/treatments';
import { sqliteEngine } from '@test/sqlite-engine';
import { openTestDatabase } from '@test/test-diary';

import type { Database } from '@/db/database';
import { findTreatment } from '@/db/repositories/treatments';
import { doses, treatments } from '@/db/schema';

import { applyDoseChange, type DoseChange, loadDoseFormData, revertDoseChange } from './doses';

const DUE_DATE = '2027-01-04';
const LATE_DATE = '2027-01-06';
const schedule = buildIntervalSchedule(14);
const treatment = buildTreatment({ kind: 'injection', startDate: DUE_DATE, schedule });
const item: DoseItem = { date: DUE_DATE, dueDate: DUE_DATE, slotIndex: 0, dose: null };
const takenChange: DoseChange = { treatment, item, answer: { status: 'taken' } };
const shiftingChange: DoseChange = {
  ...takenChange,
  answer: { status: 'taken', date: LATE_DATE },
  scheduleRevision: { effectiveDate: LATE_DATE, anchorDate: '2027-01-20', schedule },
};

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
  await database.insert(treatments).values(treatment);
});

async function readScheduleRevisions() {
  return (await findTreatment(database, treatment.id))?.scheduleRevisions;
}

describe('applyDoseChange', () => {
  it('stores one record when a scheduled dose is marked twice', async () => {
    await Promise.all([
      applyDoseChange(database, takenChange),
      applyDoseChange(database, takenChange),
    ]);

    expect(await database.select().from(doses)).toHaveLength(1);
  });

  it('stores several unscheduled doses on one date', async () => {
    const change = { ...takenChange, item: createUnscheduledItem(DUE_DATE) };

    await applyDoseChange(database, change);
    await applyDoseChange(database, change);

    expect(await database.select().from(doses)).toHaveLength(2);
  });

  it('updates an unscheduled record in place', async () => {
    const dose = buildDose(treatment, { dueDate: null });
    await database.insert(doses).values(dose);

    await applyDoseChange(database, {
      treatment,
      item: { ...createUnscheduledItem(DUE_DATE), dose },
      answer: { status: 'taken', date: LATE_DATE },
    });

    expect(await database.select().from(doses)).toMatchObject([{ id: dose.id, date: LATE_DATE }]);
  });

  it('does not move later dates when the dose cannot be stored', async () => {
    sqliteEngine.failurePattern = /insert into "doses"/;

    await expect(applyDoseChange(database, shiftingChange)).rejects.toThrow();

    expect(await readScheduleRevisions()).toEqual(treatment.scheduleRevisions);
  });
});

describe('revertDoseChange', () => {
  it('restores the record that the change replaced', async () => {
    const dose = buildDose(treatment, { time: '07:30', injectionSite: 'leftThigh' });
    await database.insert(doses).values(dose);
    const change: DoseChange = {
      treatment,
      item: { ...item, dose },
      answer: { status: 'skipped' },
    };
    const doseId = await applyDoseChange(database, change);

    await revertDoseChange(database, { ...change, doseId });

    expect(await database.select().from(doses)).toEqual([
      { ...dose, updatedAt: expect.any(String) },
    ]);
  });

  it('restores the dates that the change moved', async () => {
    const doseId = await applyDoseChange(database, shiftingChange);

    await revertDoseChange(database, { ...shiftingChange, doseId });

    expect(await readScheduleRevisions()).toEqual(treatment.scheduleRevisions);
  });
});

describe('loadDoseFormData', () => {
  it('returns the last taken dose other than the edited one as previousDose', async () => {
    const expected = buildDose(treatment, { injectionSite: 'leftThigh' });
    const skipped = buildDose(treatment, { date: '2027-01-18', status: 'skipped' });
    const edited = buildDose(treatment, { date: '2027-02-01' });
    const later = buildDose(treatment, { date: '2027-02-15' });
    await database.insert(doses).values([expected, skipped, edited, later]);

    const { previousDose } = await loadDoseFormData(database, treatment, {
      date: edited.date,
      today: later.date,
      doseId: edited.id,
    });

    expect(previousDose).toEqual(expected);
  });
});
