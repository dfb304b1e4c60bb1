/** The state behind the expo-secure-store mock. */
export const keychain = new Map<string, string>();

/** The state behind the expo-sqlite/kv-store mock. */
export const deviceValues = new Map<string, string>();

export function resetKeyValueStores(): void {
  keychain.clear();
  deviceValues.clear();
}
