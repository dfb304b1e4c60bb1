import type { Profile } from '../src/profile';
import { buildStoredRecord } from './records';

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    ...buildStoredRecord(),
    userId: buildStoredRecord().id,
    displayName: 'Sam',
    diagnosis: 'both',
    reminderTime: null,
    createdAt: '2027-01-01T12:00:00.000Z',
    ...overrides,
  };
}
