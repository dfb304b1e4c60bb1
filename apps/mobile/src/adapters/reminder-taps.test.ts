import { notificationCenter, tapNotification } from '@test/notification-center';

import { expoReminderTaps } from './reminder-taps';

it('reports the launching tap to the first subscriber only', () => {
  notificationCenter.pendingRequests.set('id', { content: { data: { url: '/' } }, trigger: null });
  tapNotification('id');
  const listener = jest.fn();

  expoReminderTaps.subscribeToTaps(listener);
  expoReminderTaps.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['/']]);
});
