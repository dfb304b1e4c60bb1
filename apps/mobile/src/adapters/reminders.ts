import { type LocalDate, type LocalTime, toInstant } from '@psolace/core/dates';
import { Mutex } from 'async-mutex';
import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  type NotificationTriggerInput,
  PermissionStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/i18n';

import { runSystemDialog } from './system-dialog';

export interface ReminderNotification {
  id: string;
  date: LocalDate;
  time: LocalTime;
  title: string;
  body: string;
  /** The route that a tap opens. */
  url: string;
}

/** `denied` means that only the system settings can grant it. */
export type ReminderPermission = 'granted' | 'undetermined' | 'denied';

export interface Reminders {
  /** Replaces the pending notifications with `notifications`. */
  scheduleReminders: (notifications: ReminderNotification[]) => Promise<void>;
  /** Removes every pending and delivered notification. */
  cancelReminders: () => Promise<void>;
  /** With `shouldPrompt`, first asks the user if the permission is undetermined. */
  getPermission: (options: { shouldPrompt: boolean }) => Promise<ReminderPermission>;
}

const CHANNEL_ID = 'reminders';

// A trigger that passes while the native call is under way is dropped or rejected.
const MIN_LEAD_TIME_MS = 5000;

// Interleaved rebuilds could leave a notification of the older plan pending.
const mutex = new Mutex();

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('reminders:title'),
    importance: AndroidImportance.DEFAULT,
  });
}

function buildTrigger(instant: Date): NotificationTriggerInput {
  // Only iOS has a calendar trigger, which follows the clock into another time zone.
  if (Platform.OS === 'android') {
    return { type: SchedulableTriggerInputTypes.DATE, date: instant, channelId: CHANNEL_ID };
  }
  return {
    type: SchedulableTriggerInputTypes.CALENDAR,
    year: instant.getFullYear(),
    month: instant.getMonth() + 1,
    day: instant.getDate(),
    hour: instant.getHours(),
    minute: instant.getMinutes(),
  };
}

async function replacePendingNotifications(notifications: ReminderNotification[]): Promise<void> {
  // Notifications that stay are overwritten by id and never cancelled, so they survive if the
  // process is killed in the middle of a rebuild.
  const plannedIds = new Set(notifications.map(({ id }) => id));
  for (const { identifier } of await getAllScheduledNotificationsAsync()) {
    if (!plannedIds.has(identifier)) await cancelScheduledNotificationAsync(identifier);
  }

  for (const { id, date, time, title, body, url } of notifications) {
    const instant = toInstant(date, time);
    if (instant.getTime() - Date.now() < MIN_LEAD_TIME_MS) continue;
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { url } },
      trigger: buildTrigger(instant),
    });
  }
}

export const expoReminders: Reminders = {
  async scheduleReminders(notifications) {
    // Without a handler, a notification that fires while the app is open is not shown.
    setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    await mutex.runExclusive(async () => {
      await createChannel();
      await replacePendingNotifications(notifications);
    });
  },

  async cancelReminders() {
    await mutex.runExclusive(async () => {
      await cancelAllScheduledNotificationsAsync();
      await dismissAllNotificationsAsync();
    });
  },

  async getPermission({ shouldPrompt }) {
    const { status, canAskAgain } = await getPermissionsAsync();
    if (status === PermissionStatus.GRANTED) return 'granted';
    // Android 13 reports the status `denied` even before the first prompt.
    if (!canAskAgain) return 'denied';
    if (!shouldPrompt) return 'undetermined';

    // Android 13 shows no prompt until a channel exists.
    await createChannel();
    const response = await runSystemDialog(() => requestPermissionsAsync());
    return response.status === PermissionStatus.GRANTED ? 'granted' : 'denied';
  },
};
