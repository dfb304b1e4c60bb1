import { Storage } from 'expo-sqlite/kv-store';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** Values of this installation that belong to no account's diary. */
export const expoDeviceStorage: KeyValueStorage = Storage;
