import type { ReminderPermission, Reminders } from '@/adapters/reminders';

interface FakeRemindersOptions {
  permission?: ReminderPermission;
  /** What the user chooses in the permission prompt. */
  promptResult?: ReminderPermission;
}

/** Returns a `Reminders` that records its calls and schedules nothing. */
export function createFakeReminders({
  permission = 'undetermined',
  promptResult = 'granted',
}: FakeRemindersOptions = {}): jest.Mocked<Reminders> {
  let currentPermission = permission;
  return {
    scheduleReminders: jest.fn().mockResolvedValue(undefined),
    cancelReminders: jest.fn().mockResolvedValue(undefined),
    getPermission: jest.fn(async ({ shouldPrompt }) => {
      if (shouldPrompt && currentPermission === 'undetermined') currentPermission = promptResult;
      return currentPermission;
    }),
  };
}
