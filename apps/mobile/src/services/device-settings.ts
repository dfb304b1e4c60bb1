import type { KeyValueStorage } from '@/adapters/key-value-storage';

// An account's settings on this phone. They are readable before the diary opens and enter no export.
const DEVICE_SETTING_NAMES = ['appLock', 'lastExportDate', 'communityProfilePublished'] as const;

export function getDeviceSettingKey(
  userId: string,
  name: (typeof DEVICE_SETTING_NAMES)[number],
): string {
  return `${name}-${userId}`;
}

export async function deleteDeviceSettings(
  storage: KeyValueStorage,
  userId: string,
): Promise<void> {
  for (const name of DEVICE_SETTING_NAMES)
    await storage.removeItem(getDeviceSettingKey(userId, name));
}
