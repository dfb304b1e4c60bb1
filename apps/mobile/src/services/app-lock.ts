import type { KeyValueStorage } from '@/adapters/key-value-storage';

// Stored outside the diary, so that it is known before the database opens and enters no export.
function getAppLockKey(userId: string): string {
  return `app-lock-${userId}`;
}

export async function readAppLockSetting(
  storage: KeyValueStorage,
  userId: string,
): Promise<boolean> {
  return (await storage.getItem(getAppLockKey(userId))) !== null;
}

export function saveAppLockSetting(
  storage: KeyValueStorage,
  userId: string,
  isEnabled: boolean,
): Promise<void> {
  const key = getAppLockKey(userId);
  return isEnabled ? storage.setItem(key, 'enabled') : storage.removeItem(key);
}
