import type { NotificationRequestInput } from 'expo-notifications';
import { Platform } from 'react-native';

import { notificationCenter } from '../notification-center';

const IOS_PENDING_LIMIT = 64;

interface PermissionResponse {
  status: string;
  canAskAgain: boolean;
}

export const AndroidImportance = { DEFAULT: 5 };
export const PermissionStatus = { GRANTED: 'granted' };
export const SchedulableTriggerInputTypes = { CALENDAR: 'calendar', DATE: 'date' };

export const setNotificationHandler = jest.fn();
export const dismissAllNotificationsAsync = jest.fn();

export async function setNotificationChannelAsync(channelId: string): Promise<void> {
  notificationCenter.channelIds.add(channelId);
}

/** Android 13 reports `denied` before the first prompt. */
export async function getPermissionsAsync(): Promise<PermissionResponse> {
  const { permission } = notificationCenter;
  return {
    status: permission === 'undetermined' && Platform.OS === 'android' ? 'denied' : permission,
    canAskAgain: permission !== 'denied',
  };
}

/** Android 13 shows no prompt until a channel exists. */
export async function requestPermissionsAsync(): Promise<PermissionResponse> {
  const canPrompt = Platform.OS === 'ios' || notificationCenter.channelIds.size > 0;
  if (canPrompt && notificationCenter.permission === 'undetermined') {
    notificationCenter.promptCount += 1;
    notificationCenter.permission = notificationCenter.promptResult;
  }
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync(
  request: NotificationRequestInput & { identifier: string },
): Promise<void> {
  const { trigger, identifier } = request;
  const { pendingRequests } = notificationCenter;
  const isDateTrigger = trigger !== null && 'date' in trigger;
  if (Platform.OS === 'android' && !isDateTrigger) {
    throw new Error('Android does not support a calendar trigger');
  }
  if (isDateTrigger && new Date(trigger.date).getTime() <= Date.now()) return;

  pendingRequests.delete(identifier);
  pendingRequests.set(identifier, request);
  if (Platform.OS === 'ios') {
    const discardedIds = [...pendingRequests.keys()].slice(0, -IOS_PENDING_LIMIT);
    discardedIds.forEach((id) => pendingRequests.delete(id));
  }
}

export async function getAllScheduledNotificationsAsync(): Promise<NotificationRequestInput[]> {
  return [...notificationCenter.pendingRequests.values()];
}

export async function cancelScheduledNotificationAsync(identifier: string): Promise<void> {
  notificationCenter.pendingRequests.delete(identifier);
}

export async function cancelAllScheduledNotificationsAsync(): Promise<void> {
  notificationCenter.pendingRequests.clear();
}

export function getLastNotificationResponse(): typeof notificationCenter.lastResponse {
  return notificationCenter.lastResponse;
}

export function clearLastNotificationResponse(): void {
  notificationCenter.lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener: (response: unknown) => void): {
  remove: () => void;
} {
  const { responseListeners } = notificationCenter;
  responseListeners.add(listener);
  return { remove: () => responseListeners.delete(listener) };
}
