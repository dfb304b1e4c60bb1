import { describe, expect, it } from 'vitest';

import { buildDailyEntries } from '../../test/entries';
import { buildProgramRun, getRunDate } from '../../test/programs';
import {
  buildDose,
  buildIntervalSchedule,
  buildTreatment,
  buildWeeklySchedule,
} from '../../test/treatments';
import { PROGRAM_TYPES, WEEK_NUMBERS, type WeekNumber } from './program';
import type { ProgramRun } from './program-run';
import { calculateTaskProgress, type TaskProgress, type TaskRecords } from './task-progress';
import { listTaskIds, type TaskId } from './weekly-tasks';

const run = buildProgramRun({ type: 'my_psoriasis' });

function findTask(
  run: ProgramRun,
  weekNumber: WeekNumber,
  id: TaskId,
  records: Partial<TaskRecords> = {},
): TaskProgress | undefined {
  return calculateTaskProgress(run, weekNumber, {
    entries: [],
    photos: [],
    notes: [],
    dlqiResponses: [],
    treatments: [],
    doses: [],
    ...records,
  }).find((task) => task.id === id);
}

describe('listTaskIds', () => {
  it.each(PROGRAM_TYPES)('has the DLQI in the checkpoint weeks of %s', (type) => {
    const dlqiWeeks = WEEK_NUMBERS.filter((week) =>
      listTaskIds(type, week).includes('completeDlqi'),
    );

    expect(dlqiWeeks).toEqual([1, 5, 8]);
  });
});

describe('calculateTaskProgress', () => {
  it.each<[WeekNumber, boolean]>([
    [1, true],
    [2, false],
  ])('after reading guide 1 reports readGuide of week %i as %s', (weekNumber, isComplete) => {
    const task = findTask({ ...run, readGuideWeeks: [1] }, weekNumber, 'readGuide');

    expect(task?.isComplete).toBe(isComplete);
  });

  it.each([
    [7, false],
    [8, true],
    [14, true],
    [15, false],
  ])('with a photo on day %i reports takePhoto of week 2 as %s', (dayNumber, isComplete) => {
    const photos = [{ date: getRunDate(run, dayNumber) }];

    expect(findTask(run, 2, 'takePhoto', { photos })?.isComplete).toBe(isComplete);
  });

  it('completes a note task with a note in the week', () => {
    const notes = [{ date: run.endDate }];

    expect(findTask(run, 8, 'writeQuestions', { notes })?.isComplete).toBe(true);
  });

  it('counts only the entries that answer the question', () => {
    const entries = buildDailyEntries(getRunDate(run, 15), 7, (dayIndex) => ({
      sleepHours: dayIndex < 2 ? 7 : null,
    }));

    expect(findTask(run, 3, 'logSleep', { entries })).toMatchObject({
      completedCount: 2,
      requiredCount: 3,
      isComplete: false,
    });
  });

  it('treats 0 as an answer', () => {
    const entries = buildDailyEntries(getRunDate(run, 22), 7, () => ({ alcoholUnits: 0 }));

    expect(findTask(run, 4, 'logLifestyle', { entries })?.isComplete).toBe(true);
  });

  it('accepts a DLQI response that satisfies the suggestion from before the week', () => {
    const dlqiResponses = [{ date: getRunDate(run, 23) }];

    expect(findTask(run, 5, 'completeDlqi', { dlqiResponses })?.isComplete).toBe(true);
  });
});

describe('the recordDoses task', () => {
  const treatmentRun = buildProgramRun({ type: 'my_treatment', startDate: '2027-01-04' });
  const weeklyTreatment = buildTreatment({ schedule: buildWeeklySchedule([1]) });

  it('requires one record of a weekly medicine', () => {
    const task = findTask(treatmentRun, 2, 'recordDoses', { treatments: [weeklyTreatment] });

    expect(task).toMatchObject({ requiredCount: 1, isComplete: false });
  });

  it('is completed by a skipped dose', () => {
    const task = findTask(treatmentRun, 2, 'recordDoses', {
      treatments: [weeklyTreatment],
      doses: [buildDose(weeklyTreatment, { date: '2027-01-11', status: 'skipped' })],
    });

    expect(task?.isComplete).toBe(true);
  });

  it('is complete in a week with no dose due', () => {
    const treatments = [buildTreatment({ schedule: buildIntervalSchedule(84) })];

    expect(findTask(treatmentRun, 2, 'recordDoses', { treatments })).toMatchObject({
      requiredCount: 0,
      isComplete: true,
    });
  });
});
