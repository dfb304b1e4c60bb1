export const AndroidHaptics = { Clock_Tick: 'clock-tick', Context_Click: 'context-click' };
export const NotificationFeedbackType = { Success: 'success' };

export const notificationAsync = jest.fn();
export const performAndroidHapticsAsync = jest.fn();
export const selectionAsync = jest.fn();
