import { ApiError } from '../errors.js';
import type { UserSession } from '../repositories/accounts.js';
import type { Repositories } from '../repositories/index.js';
import type { OwnProfile, ProfileInput, PublicProfile } from '../schemas/community.js';

export async function getVisibleProfile(
  { profiles }: Repositories,
  viewerId: string,
  userId: string,
): Promise<PublicProfile> {
  const profile = await profiles.findVisible(viewerId, userId);
  if (!profile) throw new ApiError('not_found');
  return profile;
}

/** Unpublishing is always allowed, also to a suspended user. */
export async function saveProfile(
  repositories: Repositories,
  user: UserSession['user'],
  input: ProfileInput,
): Promise<OwnProfile> {
  if (input.published && user.suspended) throw new ApiError('account_suspended');
  if (input.published && !user.emailVerified) throw new ApiError('email_unverified');

  await repositories.profiles.upsert({ ...input, userId: user.id, updatedAt: new Date() });
  const profile = await repositories.profiles.findByUserId(user.id);
  if (!profile) throw new ApiError('not_found');
  return profile;
}

export async function reportProfile(
  { profiles }: Repositories,
  reporterId: string,
  userId: string,
): Promise<void> {
  if (userId === reporterId) {
    throw new ApiError('forbidden', { message: 'A user cannot report their own profile.' });
  }
  if (!(await profiles.addReport(userId, reporterId))) throw new ApiError('not_found');
}

export async function blockUser(
  { profiles, blocks }: Repositories,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockedId === blockerId) {
    throw new ApiError('forbidden', { message: 'A user cannot block their own account.' });
  }
  // Not findVisible: a repeated block and a block in return must both succeed.
  const profile = await profiles.findByUserId(blockedId);
  if (!profile?.published) throw new ApiError('not_found');
  await blocks.insert({ blockerId, blockedId, displayName: profile.displayName });
}
