import { listFiringTimes, notificationCenter } from '@test/notification-center';

import { expoReminders, type ReminderNotification } from './reminders';

function scheduleDates(dates: string[], time = '20:00'): Promise<void> {
  return expoReminders.scheduleReminders(
    dates.map((date): ReminderNotification => ({
      id: date,
      date,
      time,
      title: 'Title',
      body: 'Body',
      url: '/',
    })),
  );
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T18:00') }));

describe('scheduleReminders', () => {
  it('cancels a pending notification that is no longer planned', async () => {
    await scheduleDates(['2027-01-09', '2027-01-10']);

    await scheduleDates(['2027-01-10']);

    expect(listFiringTimes()).toEqual(['2027-01-10 20:00']);
  });

  it('moves a pending notification to its new time', async () => {
    await scheduleDates(['2027-01-10'], '20:00');

    await scheduleDates(['2027-01-10'], '07:30');

    expect(listFiringTimes()).toEqual(['2027-01-10 07:30']);
  });

  it('keeps the clock time across a daylight-saving change', async () => {
    await scheduleDates(['2027-03-27', '2027-03-28']);

    expect(listFiringTimes('Europe/Berlin')).toEqual(['2027-03-27 20:00', '2027-03-28 20:00']);
  });

  it('keeps a pending notification that is seconds from firing', async () => {
    await scheduleDates(['2027-01-09']);
    jest.setSystemTime(new Date('2027-01-09T19:59:58'));

    await scheduleDates(['2027-01-09']);

    expect(listFiringTimes()).toEqual(['2027-01-09 20:00']);
  });

  it('schedules nothing in the past', async () => {
    await scheduleDates(['2027-01-09', '2027-01-10'], '17:59');

    expect(listFiringTimes()).toEqual(['2027-01-10 17:59']);
  });

  it('ends with the later of two overlapping calls', async () => {
    await Promise.all([scheduleDates(['2027-01-09', '2027-01-10']), scheduleDates(['2027-01-11'])]);

    expect(listFiringTimes()).toEqual(['2027-01-11 20:00']);
  });
});

describe('cancelReminders', () => {
  it('also cancels the notifications of a call that is still running', async () => {
    await Promise.all([
      scheduleDates(['2027-01-09', '2027-01-10']),
      expoReminders.cancelReminders(),
    ]);

    expect(listFiringTimes()).toEqual([]);
  });
});

describe('getPermission', () => {
  it.each(['undetermined', 'granted', 'denied'] as const)(
    'reads %s without prompting',
    async (permission) => {
      notificationCenter.permission = permission;

      expect(await expoReminders.getPermission({ shouldPrompt: false })).toBe(permission);
    },
  );

  it.each(['granted', 'denied'] as const)('returns %s from the prompt', async (promptResult) => {
    notificationCenter.promptResult = promptResult;

    expect(await expoReminders.getPermission({ shouldPrompt: true })).toBe(promptResult);
    expect(notificationCenter.promptCount).toBe(1);
  });
});
