import { addDays } from '@psolace/core/dates';
import type { ProgramRun } from '@psolace/core/programs';
import { buildDlqiResponse } from '@psolace/core/testing/dlqi';
import {
  buildDailyEntries,
  buildDailyEntry,
  buildSymptomRatings,
} from '@psolace/core/testing/entries';
import { buildBodyPoint, buildPhoto } from '@psolace/core/testing/photos';
import { buildProgramRun } from '@psolace/core/testing/programs';
import { buildTreatment } from '@psolace/core/testing/treatments';
import { setAppState } from '@test/app-state';
import { pressControl } from '@test/interactions';
import { flushUpdates, launchDiary, navigateTo, TODAY } from '@test/render-app';
import { sqliteEngine } from '@test/sqlite-engine';
import { screen } from '@testing-library/react-native';

import type { Database } from '@/db/database';
import { insertPhoto } from '@/db/repositories/photos';
import { findActiveProgramRun } from '@/db/repositories/programs';
import { dailyEntries, dlqiResponses, programRuns, treatments } from '@/db/schema';

/** Launches on day `dayNumber` of a "My psoriasis" run that is stored as active. */
function launchOnRunDay(
  dayNumber: number,
  insertData?: (database: Database, run: ProgramRun) => PromiseLike<unknown>,
): Promise<Database> {
  const run = buildProgramRun({ startDate: addDays(TODAY, 1 - dayNumber) });
  return launchDiary({
    insertData: async (database) => {
      await database.insert(programRuns).values(run);
      await insertData?.(database, run);
    },
  });
}

describe('Today', () => {
  it('shows the week and day of the active run', async () => {
    await launchOnRunDay(18);

    expect(screen.getByText('week 3 of 8 · day 18')).toBeOnTheScreen();
  });

  it('completes the run when the app returns to the foreground on day 57', async () => {
    await launchOnRunDay(56);

    jest.setSystemTime(new Date(`${addDays(TODAY, 1)}T08:00`));
    await setAppState('active');
    await flushUpdates();

    expect(screen.getByText('My psoriasis completed')).toBeOnTheScreen();
  });

  it('drops a completed run after 14 days', async () => {
    await launchOnRunDay(71);

    expect(screen.getByText('No program running')).toBeOnTheScreen();
  });

  it('suggests the halfway DLQI although the first one was answered', async () => {
    await launchOnRunDay(29, (database, run) =>
      database.insert(dlqiResponses).values(buildDlqiResponse({ date: run.startDate })),
    );

    expect(screen.getByText('Fill in your halfway DLQI')).toBeOnTheScreen();
  });
});

describe('tasks', () => {
  it('completes the reading task when the guide is opened', async () => {
    await launchOnRunDay(18);
    await navigateTo('/programs');

    await pressControl('Read this week’s guide, not done');
    await pressControl('Back');

    expect(screen.getByLabelText('Read this week’s guide, done')).toBeOnTheScreen();
  });

  it('leaves a guide unread when it is opened ahead of its week', async () => {
    const database = await launchOnRunDay(1);
    await navigateTo('/programs');
    await pressControl('See all eight weeks');

    await pressControl(/^Looking for triggers/);

    expect(await findActiveProgramRun(database)).toMatchObject({ readGuideWeeks: [] });
  });

  it.each([
    [false, /^Left hip · last photo/],
    [true, 'One spot that you want to follow'],
  ])('describes the photo task of a spot with isPrivate %s', async (isPrivate, expectedText) => {
    const bodyPoint = buildBodyPoint({ label: 'Left hip', isPrivate });
    const photo = buildPhoto({ bodyPointId: bodyPoint.id });
    await launchOnRunDay(8, (database) => insertPhoto(database, { photo, bodyPoint }));

    await navigateTo('/programs');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the start step', () => {
  it('warns when yesterday is not logged', async () => {
    await launchDiary({ href: '/programs/start/my_psa' });

    expect(screen.getByText('Yesterday is not logged')).toBeOnTheScreen();
  });

  it('has no warning when yesterday is logged', async () => {
    const entry = buildDailyEntry({ date: addDays(TODAY, -1) });
    await launchDiary({
      href: '/programs/start/my_psa',
      insertData: (database) => database.insert(dailyEntries).values(entry),
    });

    expect(screen.getByText('Start today')).toBeOnTheScreen();
    expect(screen.queryByText('Yesterday is not logged')).not.toBeOnTheScreen();
  });

  it('starts "My treatment" with the chosen treatment', async () => {
    const tablet = buildTreatment({ name: 'Tablet' });
    const database = await launchDiary({
      href: '/programs/start/my_treatment',
      insertData: (database) => database.insert(treatments).values([buildTreatment(), tablet]),
    });

    await pressControl('Tablet', 'radio');
    await pressControl('Start today');

    expect(await findActiveProgramRun(database)).toMatchObject({
      treatmentId: tablet.id,
      treatmentName: 'Tablet',
    });
  });

  it('asks for a new treatment when the only one is stopped', async () => {
    const treatment = buildTreatment({ stopDate: TODAY, stopReason: 'other' });
    await launchDiary({
      href: '/programs/start/my_treatment',
      insertData: (database) => database.insert(treatments).values(treatment),
    });

    expect(screen.getByRole('button', { name: 'Add your treatment' })).toBeOnTheScreen();
  });

  it('is disabled while another run is active', async () => {
    await launchOnRunDay(1);

    await navigateTo('/programs/start/my_psa');

    expect(screen.getByRole('button', { name: 'Start today' })).toBeDisabled();
  });

  it('shows a failed write', async () => {
    await launchDiary({ href: '/programs/start/my_psa' });
    sqliteEngine.failurePattern = /insert into "program_runs"/;

    await pressControl('Start today');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  });
});

describe('ending a run', () => {
  it('keeps the run when the confirmation is declined', async () => {
    const database = await launchOnRunDay(18);
    await navigateTo('/programs');

    await pressControl('End current program');
    await pressControl('Keep going');

    expect(await findActiveProgramRun(database)).not.toBeNull();
  });

  it('lists the run as ended after the confirmation', async () => {
    await launchOnRunDay(18);
    await navigateTo('/programs');

    await pressControl('End current program');
    await pressControl('End program');

    expect(screen.getByLabelText(/^My psoriasis, Ended early.*of 18 days/)).toBeOnTheScreen();
  });
});

describe('results', () => {
  it('compares the first and last two weeks', async () => {
    await launchOnRunDay(57, (database, run) =>
      database.insert(dailyEntries).values(
        buildDailyEntries(run.startDate, 56, (dayIndex) => ({
          ...buildSymptomRatings(dayIndex < 28 ? 7 : 2),
          jointPain: 2,
        })),
      ),
    );

    await pressControl(/^My psoriasis completed/);

    expect(screen.getByText('6.0 → 2.0')).toBeOnTheScreen();
  });

  it('states the DLQI change', async () => {
    await launchOnRunDay(57, (database, run) =>
      database
        .insert(dlqiResponses)
        .values([
          buildDlqiResponse({ date: run.startDate, total: 14 }),
          buildDlqiResponse({ date: run.endDate, total: 6 }),
        ]),
    );

    await pressControl(/^My psoriasis completed/);

    expect(screen.getByText('Better by 8 points')).toBeOnTheScreen();
  });
});

it.each(['/programs/start/unknown', '/programs/runs/unknown', '/programs/runs/unknown/1'])(
  'shows the not-found screen for %s',
  async (href) => {
    await launchDiary({ href });

    expect(screen.getByText('This page does not exist')).toBeOnTheScreen();
  },
);
