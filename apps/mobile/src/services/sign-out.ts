import type { Adapters } from '@/adapters';
import type { ApiClient } from '@/api/client';
import { useSessionStore } from '@/store/session';

import { clearSession } from './session';

async function endServerSession(adapters: Adapters, api: ApiClient): Promise<void> {
  try {
    await api.sendRequest('post', '/auth/logout');
  } catch {
    // A 401 that arrives during clearSession would leave "Continue to my diary" on Welcome.
    if (useSessionStore.getState().status === 'expired') await clearSession(adapters);
  }
}

/** Signs out at once, also offline. Closing the diary empties its caches; its files stay. */
export async function signOut(adapters: Adapters, api: ApiClient): Promise<void> {
  if (useSessionStore.getState().token) void endServerSession(adapters, api);
  await clearSession(adapters);
  await adapters.reminders.cancelReminders();
}
