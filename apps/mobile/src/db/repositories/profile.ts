import type { Profile, ProfileValues } from '@psolace/core/profile';

import type { Database } from '@/db/database';
import { createRecordFields, getCurrentTimestamp } from '@/db/record-fields';
import { profiles } from '@/db/schema/profile';

export async function findProfile(database: Database): Promise<Profile | null> {
  const [profile] = await database.select().from(profiles);
  return profile ?? null;
}

export async function insertProfile(
  database: Database,
  userId: string,
  values: ProfileValues,
): Promise<void> {
  const recordFields = createRecordFields();
  await database
    .insert(profiles)
    .values({ ...values, ...recordFields, userId, createdAt: recordFields.updatedAt });
}

export async function updateProfile(
  database: Database,
  values: Partial<ProfileValues>,
): Promise<void> {
  await database.update(profiles).set({ ...values, updatedAt: getCurrentTimestamp() });
}
