import { listDatesInRange } from '@psolace/core/dates';
import { buildDose, buildIntervalSchedule, buildTreatment } from '@psolace/core/testing/treatments';
import { setAppState } from '@test/app-state';
import { createFakeReminders } from '@test/fakes/reminders';
import { enterText, pressControl, saveAllClearEntry } from '@test/interactions';
import { listFiringTimes, notificationCenter, tapNotification } from '@test/notification-center';
import {
  flushUpdates,
  launchApp,
  launchDiary,
  navigateTo,
  restartApp,
  TODAY,
} from '@test/render-app';
import { setTimeZone } from '@test/time-zone';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { doses, treatments } from '@/db/schema';
import { formatDate } from '@/i18n/format';

const injection = buildTreatment({
  name: 'Ustekinumab',
  kind: 'injection',
  startDate: TODAY,
  schedule: buildIntervalSchedule(84),
  doseTimes: ['19:00', '20:00'],
  reminderEnabled: true,
});

const launchWithReminder: typeof launchDiary = (options) => {
  notificationCenter.permission = 'granted';
  return launchDiary({ now: `${TODAY}T18:00`, profile: { reminderTime: '20:00' }, ...options });
};

async function launchWithInjection(): Promise<void> {
  await launchWithReminder({
    insertData: (database) => database.insert(treatments).values(injection),
  });
}

async function returnToForeground(): Promise<void> {
  await setAppState('background');
  await setAppState('active');
  await flushUpdates();
}

describe('diary reminder', () => {
  it('fires today while today is not logged', async () => {
    await launchWithReminder();

    expect(listFiringTimes()[0]).toBe(`${TODAY} 20:00`);
  });

  it('does not fire today after an all-zero entry at 18:00', async () => {
    await launchWithReminder({ href: `/entry/${TODAY}` });

    await saveAllClearEntry();

    expect(listFiringTimes()[0]).toBe('2027-01-10 20:00');
  });

  it('fires on each of the next 60 days if the app stays closed after an entry', async () => {
    await launchWithReminder({ href: `/entry/${TODAY}` });
    await saveAllClearEntry();

    screen.unmount();

    expect(listFiringTimes()).toEqual(
      listDatesInRange({ startDate: '2027-01-10', endDate: '2027-03-10' }).map(
        (date) => `${date} 20:00`,
      ),
    );
  });

  it('fires today again after the entry is deleted', async () => {
    await launchWithReminder({ href: `/entry/${TODAY}` });
    await saveAllClearEntry();
    await navigateTo(`/entry/${TODAY}`);

    await pressControl('Delete entry');

    expect(listFiringTimes()[0]).toBe(`${TODAY} 20:00`);
  });

  it('fires at 20:00 local time after a time-zone change', async () => {
    await launchWithReminder();

    setTimeZone('America/New_York');
    await returnToForeground();

    expect(listFiringTimes('America/New_York')[0]).toBe(`${TODAY} 20:00`);
  });

  it('extends its window at a later launch', async () => {
    await launchWithReminder();

    await restartApp({ now: '2027-03-01T09:00' });

    expect(listFiringTimes().at(-1)).toBe('2027-04-29 20:00');
  });

  it('resumes when the permission is granted in the system settings', async () => {
    notificationCenter.permission = 'denied';
    await launchDiary({ profile: { reminderTime: '20:00' } });

    notificationCenter.permission = 'granted';
    await returnToForeground();

    expect(listFiringTimes()[0]).toBe(`${TODAY} 20:00`);
  });

  it('does not prompt for the permission at launch', async () => {
    await launchDiary({ profile: { reminderTime: '20:00' } });

    expect(notificationCenter.promptCount).toBe(0);
  });

  it('is not rescheduled by an unrelated write', async () => {
    const reminders = createFakeReminders({ permission: 'granted' });
    await launchWithReminder({ href: '/notes/new', adapters: { reminders } });
    await enterText('Note', 'Slept well');

    await pressControl('Save');

    expect(reminders.scheduleReminders).toHaveBeenCalledTimes(1);
  });

  it('reports a scheduling failure', async () => {
    const reminders = createFakeReminders({ permission: 'granted' });
    reminders.scheduleReminders.mockRejectedValue(new Error('scheduler unavailable'));

    await launchWithReminder({ adapters: { reminders } });

    expect(screen.getByText(/^Your reminders could not be updated/)).toBeOnTheScreen();
  });
});

describe('dose reminder', () => {
  it('moves from a taken dose to the next one, 12 weeks away', async () => {
    await launchWithReminder({
      insertData: async (database) => {
        await database.insert(treatments).values(injection);
        await database.insert(doses).values(buildDose(injection));
      },
    });

    expect(listFiringTimes().find((time) => time.endsWith('19:00'))).toBe('2027-04-03 19:00');
  });
});

describe('lock-screen text', () => {
  it.each([`reminder-${TODAY}`, `dose-${TODAY}T19:00`])(
    'of %s names no condition and no medicine',
    async (id) => {
      await launchWithInjection();

      const { title, body } = notificationCenter.pendingRequests.get(id)!.content;

      expect(`${title} ${body}`).not.toMatch(/psoria|arthritis|skin|joint|ustekinumab|injection/i);
    },
  );
});

describe('tap', () => {
  it('opens the entry of the reminder’s date, also from a cold start on the next day', async () => {
    await launchWithReminder();
    screen.unmount();
    await flushUpdates();

    tapNotification(`reminder-${TODAY}`);
    await launchApp({ now: '2027-01-10T00:30' });

    expect(screen.getByRole('heading', { name: 'Daily entry' })).toBeOnTheScreen();
    expect(screen.getByText(formatDate(TODAY, 'longDay'))).toBeOnTheScreen();
  });

  it('opens the entry while the app is running', async () => {
    await launchWithReminder();

    act(() => tapNotification(`reminder-${TODAY}`));
    await flushUpdates();

    expect(screen.getByRole('heading', { name: 'Daily entry' })).toBeOnTheScreen();
  });

  it('does not open an entry that is already open a second time', async () => {
    await launchWithReminder({ href: `/entry/${TODAY}` });
    act(() => tapNotification(`reminder-${TODAY}`));
    await flushUpdates();

    await pressControl('Close');

    expect(screen.getByRole('button', { name: 'Log today' })).toBeOnTheScreen();
  });

  it('on a dose reminder returns to Today at the root of the stack', async () => {
    await launchWithInjection();
    await navigateTo('/notes');

    act(() => tapNotification(`dose-${TODAY}T19:00`));
    await flushUpdates();

    expect(screen.getByRole('button', { name: 'Log today' })).toBeOnTheScreen();
    expect(router.canDismiss()).toBe(false);
  });
});
