import type { ReminderTaps } from '@/adapters/reminder-taps';
import type { ReminderPermission, Reminders } from '@/adapters/reminders';

/**
 * Keeps the pending notifications in `localStorage.pendingReminders` and shows none. Setting
 * `localStorage.reminderPermission` to `denied` or `undetermined` withholds the permission.
 */
export const browserReminders: Reminders = {
  async scheduleReminders(notifications) {
    localStorage.setItem('pendingReminders', JSON.stringify(notifications));
  },
  async cancelReminders() {
    localStorage.removeItem('pendingReminders');
  },
  async getPermission({ shouldPrompt }) {
    const permission = localStorage.getItem('reminderPermission') as ReminderPermission | null;
    if (permission !== 'undetermined' || !shouldPrompt) return permission ?? 'granted';
    localStorage.removeItem('reminderPermission');
    return 'granted';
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
