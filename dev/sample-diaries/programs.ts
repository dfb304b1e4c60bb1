import { addDays } from '@psolace/core/dates';
import {
  getElapsedRange,
  getProgramEndDate,
  getRunProgress,
  type ProgramRun,
  type ProgramType,
  WEEK_NUMBERS,
} from '@psolace/core/programs';
import { getTreatmentPeriod } from '@psolace/core/treatments';
import { between, gte, sql } from 'drizzle-orm';

import { createRecordFields } from '@/db/record-fields';
import { listTreatments } from '@/db/repositories/treatments';
import { dailyEntries, programRuns } from '@/db/schema';

import type { SampleContext } from './sample-context';

interface SampleRun {
  type: ProgramType;
  status: ProgramRun['status'];
  startDaysAgo: number;
}

const ACTIVE_RUN_DAY_NUMBER = 18;
const ENDED_RUN_DAY_COUNT = 19;

const PAST_RUNS: SampleRun[] = [
  { type: 'my_psa', status: 'completed', startDaysAgo: 84 },
  { type: 'my_treatment', status: 'completed', startDaysAgo: 252 },
  { type: 'my_psoriasis', status: 'completed', startDaysAgo: 364 },
  { type: 'my_psa', status: 'ended', startDaysAgo: 700 },
];

const JOINT_ANSWERS = {
  morningStiffnessMinutes: sql`${dailyEntries.jointPain} * 10`,
  fatigue: sql`(${dailyEntries.jointPain} + ${dailyEntries.stress}) / 2`,
  dactylitis: gte(dailyEntries.jointPain, 6),
  heelPain: gte(dailyEntries.jointPain, 5),
  lowBackPain: false,
};

async function insertSampleRun(
  { database, today }: SampleContext,
  { type, status, startDaysAgo }: SampleRun,
): Promise<void> {
  const startDate = addDays(today, -startDaysAgo);
  const range = { startDate, endDate: getProgramEndDate(startDate) };
  const treatments = type === 'my_treatment' ? await listTreatments(database) : [];
  const treatment = treatments.find((candidate) => getTreatmentPeriod(candidate, range));
  const run: ProgramRun = {
    ...createRecordFields(),
    ...range,
    type,
    status,
    endedAt: status === 'ended' ? addDays(startDate, ENDED_RUN_DAY_COUNT - 1) : null,
    treatmentId: treatment?.id ?? null,
    treatmentName: treatment?.name ?? null,
    readGuideWeeks: [],
  };
  const readGuideWeeks = WEEK_NUMBERS.slice(0, getRunProgress(run, today).weekNumber - 1);

  await database.insert(programRuns).values({ ...run, readGuideWeeks });
  await database
    .update(dailyEntries)
    .set({ programRunId: run.id, ...(type === 'my_psa' && JOINT_ANSWERS) })
    .where(between(dailyEntries.date, startDate, getElapsedRange(run, today).endDate));
}

export async function insertSamplePrograms(context: SampleContext): Promise<void> {
  const startDaysAgo = Math.min(ACTIVE_RUN_DAY_NUMBER, context.dayCount) - 1;
  await insertSampleRun(context, { type: 'my_psoriasis', status: 'active', startDaysAgo });
  for (const sampleRun of PAST_RUNS) {
    if (sampleRun.startDaysAgo < context.dayCount) await insertSampleRun(context, sampleRun);
  }
}
