import { randomUUID } from 'expo-crypto';

export function getCurrentTimestamp(): string {
  return new Date().toISOString();
}

/** Returns the `id` and `updatedAt` of a new row. */
export function createRecordFields(): { id: string; updatedAt: string } {
  return { id: randomUUID(), updatedAt: getCurrentTimestamp() };
}
