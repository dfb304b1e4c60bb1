import type { NotificationRequestInput, NotificationTriggerInput } from 'expo-notifications';

interface TapResponse {
  notification: { request: NotificationRequestInput };
}

interface NotificationCenter {
  permission: 'granted' | 'undetermined' | 'denied';
  /** What the user chooses in the permission prompt. */
  promptResult: 'granted' | 'denied';
  promptCount: number;
  channelIds: Set<string>;
  pendingRequests: Map<string, NotificationRequestInput>;
  lastResponse: TapResponse | null;
  responseListeners: Set<(response: TapResponse) => void>;
}

function createNotificationCenter(): NotificationCenter {
  return {
    permission: 'undetermined',
    promptResult: 'granted',
    promptCount: 0,
    channelIds: new Set(),
    pendingRequests: new Map(),
    lastResponse: null,
    responseListeners: new Set(),
  };
}

/** The operating system's state behind the expo-notifications mock. */
export const notificationCenter = createNotificationCenter();

export function resetNotificationCenter(): void {
  Object.assign(notificationCenter, createNotificationCenter());
}

/** Returns the clock reading in `timeZone` at which `trigger` fires, as `YYYY-MM-DD HH:mm`. */
function formatFiringTime(trigger: NotificationTriggerInput, timeZone?: string): string {
  if (trigger && 'date' in trigger) {
    return new Date(trigger.date).toLocaleString('sv-SE', { timeZone }).slice(0, 16);
  }
  if (trigger && 'year' in trigger && trigger.timezone === undefined) {
    const { year = 0, month = 0, day, hour, minute } = trigger;
    const clockReading = new Date(Date.UTC(year, month - 1, day, hour, minute));
    return clockReading.toISOString().slice(0, 16).replace('T', ' ');
  }
  throw new Error('trigger must be a date trigger or a calendar trigger without a timezone');
}

/** Returns when the pending notifications fire if the app stays closed, soonest first. */
export function listFiringTimes(timeZone?: string): string[] {
  return [...notificationCenter.pendingRequests.values()]
    .map(({ trigger }) => formatFiringTime(trigger, timeZone))
    .sort();
}

/** Delivers the pending notification `identifier` and taps it. */
export function tapNotification(identifier: string): void {
  const request = notificationCenter.pendingRequests.get(identifier);
  if (!request) throw new Error(`No pending notification has the identifier ${identifier}`);

  const response = { notification: { request } };
  notificationCenter.pendingRequests.delete(identifier);
  notificationCenter.lastResponse = response;
  notificationCenter.responseListeners.forEach((listener) => listener(response));
}
