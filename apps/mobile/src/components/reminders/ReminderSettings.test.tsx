import { setAppState } from '@test/app-state';
import { pickDateOrTime } from '@test/date-time-picker';
import { createFakeReminders } from '@test/fakes/reminders';
import { pressControl } from '@test/interactions';
import { flushUpdates, launchDiary } from '@test/render-app';
import { screen } from '@testing-library/react-native';

import type { Reminders } from '@/adapters/reminders';

const DENIED_TITLE = 'Notifications are off for Psolace';

const linking = { openUrl: jest.fn(), openSettings: jest.fn() };

async function openSettings(reminders: Reminders, reminderTime: string | null): Promise<void> {
  await launchDiary({
    href: '/settings',
    profile: { reminderTime },
    adapters: { reminders, linking },
  });
}

function getScheduledTime(reminders: jest.Mocked<Reminders>): string | undefined {
  return reminders.scheduleReminders.mock.lastCall?.[0][0]?.time;
}

function expectSwitchOffWithExplanation(): void {
  expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
  expect(screen.getByText(DENIED_TITLE)).toBeOnTheScreen();
}

it('schedules 20:00 when switched on and the prompt is accepted', async () => {
  const reminders = createFakeReminders({ promptResult: 'granted' });
  await openSettings(reminders, null);

  await pressControl('Daily reminder', 'switch');

  expect(getScheduledTime(reminders)).toBe('20:00');
});

it('reschedules at the picked time', async () => {
  const reminders = createFakeReminders({ permission: 'granted' });
  await openSettings(reminders, '20:00');

  await pressControl(/^Reminder time,/);
  pickDateOrTime(new Date('2027-01-09T07:45'));
  await flushUpdates();

  expect(getScheduledTime(reminders)).toBe('07:45');
});

it('schedules nothing when switched off', async () => {
  const reminders = createFakeReminders({ permission: 'granted' });
  await openSettings(reminders, '20:00');

  await pressControl('Daily reminder', 'switch');

  expect(reminders.scheduleReminders).toHaveBeenLastCalledWith([]);
});

it('stays off with an explanation when the prompt is refused', async () => {
  await openSettings(createFakeReminders({ promptResult: 'denied' }), null);

  await pressControl('Daily reminder', 'switch');

  expectSwitchOffWithExplanation();
});

it('explains a refusal after which the system may prompt again', async () => {
  const reminders = createFakeReminders();
  reminders.getPermission.mockImplementation(async ({ shouldPrompt }) =>
    shouldPrompt ? 'denied' : 'undetermined',
  );
  await openSettings(reminders, null);

  await pressControl('Daily reminder', 'switch');

  expectSwitchOffWithExplanation();
});

it('shows as off with an explanation after the permission is revoked', async () => {
  const reminders = createFakeReminders({ permission: 'granted' });
  await openSettings(reminders, '20:00');

  await setAppState('background');
  reminders.getPermission.mockResolvedValue('denied');
  await setAppState('active');
  await flushUpdates();

  expectSwitchOffWithExplanation();
});

it('explains a stored reminder whose permission the system may still prompt for', async () => {
  await openSettings(createFakeReminders({ permission: 'undetermined' }), '07:45');

  expectSwitchOffWithExplanation();
});

it('resumes a stored reminder at its time once the prompt is accepted', async () => {
  const reminders = createFakeReminders({ promptResult: 'granted' });
  await openSettings(reminders, '07:45');

  await pressControl('Turn on reminders');

  expect(getScheduledTime(reminders)).toBe('07:45');
});

it('links to the system settings while the permission is denied', async () => {
  await openSettings(createFakeReminders({ permission: 'denied' }), '20:00');

  await pressControl('Open settings');

  expect(linking.openSettings).toHaveBeenCalledTimes(1);
});
