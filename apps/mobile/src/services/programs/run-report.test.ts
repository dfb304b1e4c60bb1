import { buildProgramRun } from '@psolace/core/testing/programs';
import { buildDose, buildTreatment, buildWeeklySchedule } from '@psolace/core/testing/treatments';
import { openTestDatabase } from '@test/test-diary';

import { doses, programRuns, treatments } from '@/db/schema';

import { loadRunReport } from './run-report';

it('counts only the doses that were due until the run was ended', async () => {
  const database = await openTestDatabase();
  const treatment = buildTreatment({ startDate: '2026-12-28', schedule: buildWeeklySchedule([1]) });
  const run = buildProgramRun({
    type: 'my_treatment',
    treatmentId: treatment.id,
    startDate: '2027-01-04',
    status: 'ended',
    endedAt: '2027-01-20',
  });
  await database.insert(treatments).values(treatment);
  await database.insert(programRuns).values(run);
  await database
    .insert(doses)
    .values([
      buildDose(treatment, { date: '2026-12-28' }),
      buildDose(treatment, { date: '2027-01-04' }),
      buildDose(treatment, { date: '2027-01-11', status: 'skipped' }),
      buildDose(treatment, { date: '2027-01-25' }),
    ]);

  const report = await loadRunReport(database, run.id, '2027-03-01');

  expect(report?.treatmentResults?.doseCounts).toMatchObject({
    takenCount: 1,
    skippedCount: 1,
    notRecordedCount: 1,
  });
});
