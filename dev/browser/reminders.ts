import type { ReminderTaps } from '@/adapters/reminder-taps';
import type { Reminders } from '@/adapters/reminders';

/**
 * Keeps the pending notifications in `localStorage.pendingReminders` and shows none. Setting
 * `localStorage.reminderPermission` to `denied` denies the permission.
 */
export const browserReminders: Reminders = {
  async scheduleReminders(notifications) {
    localStorage.setItem('pendingReminders', JSON.stringify(notifications));
  },
  async cancelReminders() {
    localStorage.removeItem('pendingReminders');
  },
  async getPermission() {
    return localStorage.getItem('reminderPermission') === 'denied' ? 'denied' : 'granted';
  },
};

/** Treats `dispatchEvent(new CustomEvent('remindertap', { detail: url }))` as a tap. */
export const browserReminderTaps: ReminderTaps = {
  subscribeToTaps(listener) {
    const handleTap = (event: Event): void => listener((event as CustomEvent<string>).detail);
    window.addEventListener('remindertap', handleTap);
    return () => window.removeEventListener('remindertap', handleTap);
  },
};
