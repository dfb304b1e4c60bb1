import type { KeyValueStorage } from '@/adapters/key-value-storage';
import type { ApiClient } from '@/api/client';
import type { OwnProfile, ProfileInput } from '@/api/types';
import type { Database } from '@/db/database';
import { deleteDraft } from '@/db/repositories/key-value';

import { getDeviceSettingKey } from './device-settings';

export const PROFILE_DRAFT_KEY = 'community-profile';

export interface OwnProfileContext {
  api: ApiClient;
  database: Database;
  deviceStorage: KeyValueStorage;
  userId: string;
}

function getPublishedFlagKey(userId: string): string {
  return getDeviceSettingKey(userId, 'communityProfilePublished');
}

/** The server's last answer, which decides on the Community tab at launch and offline. */
export async function readPublishedFlag({
  deviceStorage,
  userId,
}: OwnProfileContext): Promise<boolean> {
  return (await deviceStorage.getItem(getPublishedFlagKey(userId))) !== null;
}

async function storePublishedFlag(
  { deviceStorage, userId }: OwnProfileContext,
  isPublished: boolean,
): Promise<void> {
  const key = getPublishedFlagKey(userId);
  await (isPublished ? deviceStorage.setItem(key, 'true') : deviceStorage.removeItem(key));
}

export async function fetchOwnProfile(context: OwnProfileContext): Promise<OwnProfile | null> {
  const profile = await context.api.sendRequest('get', '/profile');
  await storePublishedFlag(context, profile?.published ?? false);
  return profile;
}

export async function saveOwnProfile(
  context: OwnProfileContext,
  body: ProfileInput,
): Promise<OwnProfile> {
  const profile = await context.api.sendRequest('put', '/profile', { body });
  await storePublishedFlag(context, profile.published);
  await deleteDraft(context.database, PROFILE_DRAFT_KEY);
  return profile;
}
