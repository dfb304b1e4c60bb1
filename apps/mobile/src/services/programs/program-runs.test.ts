import type { ProgramRun } from '@psolace/core/programs';
import { buildProgramRun } from '@psolace/core/testing/programs';
import { buildTreatment } from '@psolace/core/testing/treatments';
import { openTestDatabase } from '@test/test-diary';

import type { Database } from '@/db/database';
import { findActiveProgramRun, findProgramRun, listProgramRuns } from '@/db/repositories/programs';
import { programRuns, treatments } from '@/db/schema';

import { endActiveRun, markGuideRead, refreshActiveRun, startProgram } from './program-runs';

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

async function insertRun(overrides: Partial<ProgramRun> = {}): Promise<ProgramRun> {
  const run = buildProgramRun({ startDate: '2027-01-01', ...overrides });
  await database.insert(programRuns).values(run);
  return run;
}

function buildConstraintError(pattern: RegExp): object {
  return { cause: { message: expect.stringMatching(pattern) } };
}

describe('the program_runs table', () => {
  it('refuses a second active run', async () => {
    await insertRun();

    await expect(insertRun({ type: 'my_psa' })).rejects.toMatchObject(
      buildConstraintError(/UNIQUE.*program_runs.status/),
    );
  });

  it('refuses an active treatment run without a treatment', async () => {
    await expect(insertRun({ type: 'my_treatment' })).rejects.toMatchObject(
      buildConstraintError(/CHECK.*program_runs_treatment/),
    );
  });

  it('keeps a past run when its treatment is deleted', async () => {
    const treatment = buildTreatment({ name: 'Evening cream' });
    await database.insert(treatments).values(treatment);
    await startProgram(database, { type: 'my_treatment', treatment }, '2027-01-04');
    await endActiveRun(database, '2027-01-05');

    await database.delete(treatments);

    expect(await listProgramRuns(database)).toMatchObject([
      { treatmentId: null, treatmentName: 'Evening cream' },
    ]);
  });
});

describe('refreshActiveRun', () => {
  it.each([
    ['2027-02-25', 'active'],
    ['2027-02-26', 'completed'],
  ])('on %s stores a run from 2027-01-01 as %s', async (today, status) => {
    const { id } = await insertRun();

    await refreshActiveRun(database, today);

    expect(await findProgramRun(database, id)).toMatchObject({ status });
  });

  it('does not reopen a completed run when the date moves back', async () => {
    await insertRun();
    await refreshActiveRun(database, '2027-03-01');

    expect(await refreshActiveRun(database, '2027-01-10')).toBeNull();
  });
});

describe('startProgram', () => {
  it('starts after an expired run that is still stored as active', async () => {
    await insertRun();

    await startProgram(database, { type: 'my_psa' }, '2027-03-01');

    expect(await findActiveProgramRun(database)).toMatchObject({
      type: 'my_psa',
      startDate: '2027-03-01',
      endDate: '2027-04-25',
    });
  });

  it('lists a new run before one that was ended on the same day', async () => {
    await startProgram(database, { type: 'my_psoriasis' }, '2027-01-01');
    await endActiveRun(database, '2027-01-01');

    await startProgram(database, { type: 'my_psa' }, '2027-01-01');

    expect(await listProgramRuns(database)).toMatchObject([
      { type: 'my_psa' },
      { type: 'my_psoriasis' },
    ]);
  });
});

describe('endActiveRun', () => {
  it.each([
    ['during the run', '2027-01-10', { status: 'ended', endedAt: '2027-01-10' }],
    ['before the start date', '2026-12-31', { status: 'ended', endedAt: '2027-01-01' }],
    ['after the end date', '2027-02-26', { status: 'completed', endedAt: null }],
  ])('closes the run when today is %s', async (_, today, expectedFields) => {
    const { id } = await insertRun();

    await endActiveRun(database, today);

    expect(await findProgramRun(database, id)).toMatchObject(expectedFields);
  });
});

describe('markGuideRead', () => {
  it('stores each week of concurrent calls once', async () => {
    const { id } = await insertRun({ readGuideWeeks: [1] });

    await Promise.all(([3, 2, 3] as const).map((week) => markGuideRead(database, id, week)));

    expect(await findProgramRun(database, id)).toMatchObject({ readGuideWeeks: [1, 2, 3] });
  });
});
