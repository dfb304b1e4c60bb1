import type { ApiClient } from '@/api/client';
import type { OwnProfile, ProfileInput } from '@/api/types';
import type { Database } from '@/db/database';
import { deleteDraft, findPreference, savePreference } from '@/db/repositories/key-value';

export const PROFILE_DRAFT_KEY = 'community-profile';
const PUBLISHED_KEY = 'communityProfilePublished';

/** The server's last answer, which decides on the Community tab at launch and offline. */
export async function readPublishedFlag(database: Database): Promise<boolean> {
  return (await findPreference<boolean>(database, PUBLISHED_KEY)) ?? false;
}

async function storePublishedFlag(database: Database, isPublished: boolean): Promise<void> {
  if ((await readPublishedFlag(database)) === isPublished) return;
  await savePreference(database, PUBLISHED_KEY, isPublished);
}

export async function fetchOwnProfile(
  api: ApiClient,
  database: Database,
): Promise<OwnProfile | null> {
  const profile = await api.sendRequest('get', '/profile');
  await storePublishedFlag(database, profile?.published ?? false);
  return profile;
}

export async function saveOwnProfile(
  api: ApiClient,
  database: Database,
  body: ProfileInput,
): Promise<OwnProfile> {
  const profile = await api.sendRequest('put', '/profile', { body });
  await storePublishedFlag(database, profile.published);
  await deleteDraft(database, PROFILE_DRAFT_KEY);
  return profile;
}
