import { buildDose, buildTreatment, buildWeeklySchedule } from '@psolace/core/testing/treatments';
import { enterText, pressControl } from '@test/interactions';
import { listFiringTimes, notificationCenter } from '@test/notification-center';
import { flushUpdates, launchDiary, navigateTo, TODAY } from '@test/render-app';
import { launchWithTreatment } from '@test/treatments';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { Database } from '@/db/database';
import { doses, drafts, treatments } from '@/db/schema';

const cream = buildTreatment({ name: 'Cream' });
const mondayTablet = buildTreatment({ name: 'Tablet', schedule: buildWeeklySchedule([1]) });

async function fillEditor() {
  await enterText('Name', 'Cream');
  await pressControl('Cream or ointment', 'radio');
  await pressControl('Every day', 'radio');
}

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

  it('points out the last dose when the name of a stored medicine is typed', async () => {
    await launchWithTreatment(mondayTablet, '/treatments/new');
    await pressControl('On set weekdays', 'radio');
    await pressControl('Tuesday', 'checkbox');

    await enterText('Name', 'Tablet');

    expect(screen.getByText(/Tuesday.*, only 1 day after the one on Monday/)).toBeOnTheScreen();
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
