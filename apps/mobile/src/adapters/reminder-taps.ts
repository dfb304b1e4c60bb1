import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';

export interface ReminderTaps {
  /**
   * Calls `listener` once with the `url` of each tapped reminder, including the one that launched
   * the app. Returns the unsubscribe function.
   */
  subscribeToTaps: (listener: (url: string) => void) => () => void;
}

export const expoReminderTaps: ReminderTaps = {
  subscribeToTaps(listener) {
    function handleResponse(response: NotificationResponse): void {
      // The module keeps its last response and would replay it to the next subscriber.
      clearLastNotificationResponse();
      const url = response.notification.request.content.data?.url;
      if (typeof url === 'string') listener(url);
    }

    const launchResponse = getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);

    const subscription = addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
