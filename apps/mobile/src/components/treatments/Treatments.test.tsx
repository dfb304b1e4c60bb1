import { buildDlqiResponse } from '@psolace/core/testing/dlqi';
import { buildDailyEntries } from '@psolace/core/testing/entries';
import { buildProgramRun } from '@psolace/core/testing/programs';
import {
  buildDailySchedule,
  buildDose,
  buildTreatment,
  buildWeeklySchedule,
} from '@psolace/core/testing/treatments';
import type { Treatment } from '@psolace/core/treatments';
import { enterText, pressControl } from '@test/interactions';
import { listFiringTimes, notificationCenter } from '@test/notification-center';
import { flushUpdates, launchDiary, navigateTo, TODAY } from '@test/render-app';
import { sqliteEngine } from '@test/sqlite-engine';
import { act, screen, waitFor } from '@testing-library/react-native';
import type { Href } from 'expo-router';

import type { Database } from '@/db/database';
import { dailyEntries, dlqiResponses, doses, drafts, programRuns, treatments } from '@/db/schema';

const cream = buildTreatment({ name: 'Cream' });
const mondayTablet = buildTreatment({ name: 'Tablet', schedule: buildWeeklySchedule([1]) });
const saturdayTablet = buildTreatment({ name: 'Tablet', schedule: buildWeeklySchedule([6]) });

function launchWithTreatment(
  treatment: Treatment,
  href?: Href,
  insertMore?: (database: Database) => PromiseLike<unknown>,
) {
  return launchDiary({
    href,
    insertData: async (database) => {
      await database.insert(treatments).values(treatment);
      await insertMore?.(database);
    },
  });
}

async function fillEditor() {
  await enterText('Name', 'Cream');
  await pressControl('Cream or ointment', 'radio');
  await pressControl('Every day', 'radio');
}

describe('Today', () => {
  it('marks the two doses of a day separately', async () => {
    await launchWithTreatment(buildTreatment({ name: 'Cream', schedule: buildDailySchedule(2) }));

    await pressControl('Mark taken: Cream (first dose)');

    expect(screen.getByRole('button', { name: /^Mark taken/ })).toHaveAccessibleName(
      'Mark taken: Cream (second dose)',
    );
  });

  it('does not offer a weekly dose that was taken a day early', async () => {
    const earlyDose = buildDose(saturdayTablet, { dueDate: TODAY, date: '2027-01-08' });

    await launchWithTreatment(saturdayTablet, undefined, (database) =>
      database.insert(doses).values(earlyDose),
    );

    expect(screen.getByText(/^Taken on/)).toBeOnTheScreen();
    expect(screen.queryByText('Mark taken')).toBeNull();
  });

  it('shows a recent unscheduled dose beside the weekly dose that is due', async () => {
    const dose = buildDose(saturdayTablet, { dueDate: null, date: '2027-01-07' });

    await launchWithTreatment(saturdayTablet, undefined, (database) =>
      database.insert(doses).values(dose),
    );

    expect(screen.getByText('Last taken 2 days ago')).toBeOnTheScreen();
  });

  it('reports a dose that could not be stored', async () => {
    await launchWithTreatment(cream);
    sqliteEngine.failurePattern = /insert into "doses"/;

    await pressControl('Mark taken: Cream');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  });
});

describe('Daily Entry', () => {
  it('asks only for side effects on a day without a due dose', async () => {
    await launchWithTreatment(mondayTablet, `/entry/${TODAY}`);

    expect(screen.getByLabelText('Side effects')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Tablet: Taken' })).toBeNull();
  });

  it('records the dose of an earlier entry on that date', async () => {
    const database = await launchWithTreatment(mondayTablet, '/entry/2027-01-04');

    await pressControl('Tablet: Taken', 'radio');

    expect(await database.select().from(doses)).toMatchObject([{ date: '2027-01-04', time: null }]);
  });

  it('dates a dose that was skipped in advance on the day it is taken', async () => {
    const dose = buildDose(saturdayTablet, {
      dueDate: TODAY,
      date: '2027-01-08',
      status: 'skipped',
    });
    const database = await launchWithTreatment(saturdayTablet, `/entry/${TODAY}`, (diary) =>
      diary.insert(doses).values(dose),
    );

    await pressControl('Tablet: Taken', 'radio');

    expect(await database.select().from(doses)).toMatchObject([{ date: TODAY }]);
  });

  it('removes the record when its answer is pressed again', async () => {
    const database = await launchWithTreatment(cream, `/entry/${TODAY}`);
    await pressControl('Cream: Skipped', 'radio');

    await pressControl('Cream: Skipped', 'radio');

    expect(await database.$count(doses)).toBe(0);
  });
});

describe('the editor', () => {
  it('shows the range of an invalid course length', async () => {
    await launchDiary({ href: '/treatments/new' });
    await fillEditor();
    await pressControl('Fixed course', 'switch');
    await enterText('Number of days', '400');

    await pressControl('Save');

    expect(screen.getByText('Enter a whole number from 1 to 365.')).toBeOnTheScreen();
  });

  it('restores unsaved input', async () => {
    await launchDiary({ href: '/treatments/new' });
    await fillEditor();
    await pressControl('Close');

    await navigateTo('/treatments/new');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cream');
  });

  it('changes the schedule from the new day when it stays open past midnight', async () => {
    const database = await launchDiary({
      href: `/treatments/${cream.id}/schedule`,
      now: `${TODAY}T23:59`,
      insertData: (diary) => diary.insert(treatments).values(cream),
    });
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    await flushUpdates();

    await pressControl('Twice a day', 'radio');
    await pressControl('Save');

    const [treatment] = await database.select().from(treatments);
    expect(treatment?.scheduleRevisions[1]?.effectiveDate).toBe('2027-01-10');
  });

  it('leaves no draft after a save', async () => {
    const database = await launchDiary({ href: '/treatments/new' });
    await fillEditor();

    await pressControl('Save');

    expect(await database.$count(drafts)).toBe(0);
  });

  it('schedules reminders on due days once the switch is on', async () => {
    notificationCenter.permission = 'granted';
    await launchWithTreatment(mondayTablet, `/treatments/${mondayTablet.id}/edit`);

    await pressControl('Dose reminder', 'switch');
    await pressControl('Save');

    await waitFor(() =>
      expect(listFiringTimes().slice(0, 2)).toEqual(['2027-01-11 08:00', '2027-01-18 08:00']),
    );
  });
});

describe('a new weekday three days after a late dose', () => {
  let database: Database;

  async function getRevisionCount() {
    const [treatment] = await database.select().from(treatments);
    return treatment?.scheduleRevisions.length;
  }

  beforeEach(async () => {
    const lateDose = buildDose(mondayTablet, { dueDate: '2027-01-04', date: TODAY });
    database = await launchWithTreatment(
      mondayTablet,
      `/treatments/${mondayTablet.id}/schedule`,
      (diary) => diary.insert(doses).values(lateDose),
    );
    await pressControl('Monday', 'checkbox');
    await pressControl('Tuesday', 'checkbox');
  });

  it('is pointed out in the preview', () => {
    expect(screen.getByText(/Tuesday.*, only 3 days after the one on Saturday/)).toBeOnTheScreen();
  });

  it('is not saved without a confirmation', async () => {
    await pressControl('Save');
    await pressControl('Change the dates');

    expect(await getRevisionCount()).toBe(1);
  });

  it('is saved after a confirmation', async () => {
    await pressControl('Save');
    await pressControl('Save anyway');

    expect(await getRevisionCount()).toBe(2);
  });
});

describe('the page of a treatment', () => {
  it('opens the side effects that it has no room for', async () => {
    const entries = buildDailyEntries(cream.startDate, 4, (index) => ({
      sideEffects: `Note ${index}`,
    }));
    await launchWithTreatment(cream, `/treatments/${cream.id}`, (database) =>
      database.insert(dailyEntries).values(entries),
    );

    await pressControl('All side effects');

    expect(screen.getByText('Note 0')).toBeOnTheScreen();
  });

  it('offers no second restart', async () => {
    const stopped = buildTreatment({ name: 'Cream', stopDate: '2027-01-04', stopReason: 'other' });

    await launchWithTreatment(stopped, `/treatments/${stopped.id}`, (database) =>
      database.insert(treatments).values(cream),
    );

    expect(screen.getByText('Started again')).toBeOnTheScreen();
    expect(screen.queryByText('Start again')).toBeNull();
  });

  it('dates each compared DLQI in days from the start', async () => {
    const responses = ['2027-01-01', TODAY].map((date) => buildDlqiResponse({ date }));

    await launchWithTreatment(cream, `/treatments/${cream.id}`, (database) =>
      database.insert(dlqiResponses).values(responses),
    );

    expect(screen.getByText('3 days before the start')).toBeOnTheScreen();
    expect(screen.getByText('5 days after the start')).toBeOnTheScreen();
  });

  it('undoes a stop', async () => {
    await launchWithTreatment(cream, `/treatments/${cream.id}`);
    await pressControl('Stop treatment');
    await pressControl('Cost or supply', 'radio');
    await pressControl('Mark as stopped');

    await pressControl('Undo');

    expect(screen.getByText('In use')).toBeOnTheScreen();
  });

  it('deletes the treatment after a confirmation', async () => {
    const database = await launchWithTreatment(cream, `/treatments/${cream.id}`);

    await pressControl('Delete treatment');
    await pressControl('Delete');

    expect(await database.$count(treatments)).toBe(0);
  });

  it('refuses to delete the treatment of the active program', async () => {
    const run = buildProgramRun({
      type: 'my_treatment',
      startDate: TODAY,
      treatmentId: cream.id,
      treatmentName: cream.name,
    });
    await launchWithTreatment(cream, `/treatments/${cream.id}`, (database) =>
      database.insert(programRuns).values(run),
    );

    await pressControl('Delete treatment');

    expect(screen.getByText('Your program uses this treatment')).toBeOnTheScreen();
  });

  it('shows the not-found screen for an unknown id', async () => {
    await launchDiary({ href: '/treatments/unknown' });

    expect(screen.getByText('This page does not exist')).toBeOnTheScreen();
  });
});
