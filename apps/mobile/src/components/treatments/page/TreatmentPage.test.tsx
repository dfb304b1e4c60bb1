import { buildDlqiResponse } from '@psolace/core/testing/dlqi';
import { buildDailyEntries } from '@psolace/core/testing/entries';
import { buildProgramRun } from '@psolace/core/testing/programs';
import { buildTreatment } from '@psolace/core/testing/treatments';
import { pickDateOrTime } from '@test/date-time-picker';
import { pressControl } from '@test/interactions';
import { notificationCenter } from '@test/notification-center';
import { launchDiary, TODAY } from '@test/render-app';
import { launchWithTreatment } from '@test/treatments';
import { screen } from '@testing-library/react-native';

import { dailyEntries, dlqiResponses, programRuns, treatments } from '@/db/schema';

const cream = buildTreatment({ name: 'Cream' });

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

  it('does not stop before a dose that was logged after the date was chosen', async () => {
    const database = await launchWithTreatment(cream, `/treatments/${cream.id}`);
    await pressControl('Stop treatment');
    await pressControl('Cost or supply', 'radio');
    await pressControl(/^Stopped on/);
    pickDateOrTime(new Date('2027-01-06T12:00'));
    await pressControl('Close');
    await pressControl('Log a dose');
    await pressControl('Save');

    await pressControl('Stop treatment');
    await pressControl('Mark as stopped');

    expect(await database.select().from(treatments)).toMatchObject([{ stopDate: TODAY }]);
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

describe('a dose reminder', () => {
  async function openPage(permission: 'granted' | 'denied') {
    notificationCenter.permission = permission;
    await launchWithTreatment({ ...cream, reminderEnabled: true }, `/treatments/${cream.id}`);
  }

  it('shows its time with the notification permission', async () => {
    await openPage('granted');

    expect(screen.getByText(/^0?8:00/)).toBeOnTheScreen();
  });

  it('shows as off without the permission', async () => {
    await openPage('denied');

    expect(screen.getByText('Off')).toBeOnTheScreen();
  });

  it('says why it is off without the permission', async () => {
    await openPage('denied');

    expect(screen.getByText('Notifications are off for Psolace')).toBeOnTheScreen();
  });
});
