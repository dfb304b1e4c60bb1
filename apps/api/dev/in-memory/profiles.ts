import type { ProfileRepository, ProfileRow } from '../../src/repositories/community.js';
import { ownProfileSchema, publicProfileSchema } from '../../src/schemas/community.js';
import { hasBlock } from './blocks.js';
import { insertReport, selectFlagged, selectRange, type Tables, updateRow } from './tables.js';

export function findProfile({ profiles }: Tables, userId: string): ProfileRow | undefined {
  return profiles.find((profile) => profile.userId === userId);
}

export function isProfileVisible(tables: Tables, viewerId: string, userId: string): boolean {
  const profile = findProfile(tables, userId);
  return (
    profile?.published === true &&
    !profile.hidden &&
    !tables.users.some((user) => user.id === userId && user.suspended) &&
    !hasBlock(tables, viewerId, userId) &&
    !hasBlock(tables, userId, viewerId)
  );
}

export function createProfileRepository(tables: Tables): ProfileRepository {
  const { profiles } = tables;
  return {
    upsert(profile) {
      if (!updateRow(findProfile(tables, profile.userId), profile)) {
        profiles.push({
          ...profile,
          sequence: ++tables.lastSequence,
          reportCount: 0,
          hidden: false,
        });
      }
      return Promise.resolve();
    },
    findByUserId: (userId) =>
      Promise.resolve(ownProfileSchema.optional().parse(findProfile(tables, userId))),
    findVisible: (viewerId, userId) =>
      Promise.resolve(
        isProfileVisible(tables, viewerId, userId)
          ? publicProfileSchema.parse(findProfile(tables, userId))
          : undefined,
      ),
    listVisible(viewerId, range, diagnosis) {
      const rows = profiles
        .filter((profile) => diagnosis === undefined || profile.diagnosis === diagnosis)
        .filter((profile) => isProfileVisible(tables, viewerId, profile.userId));
      return Promise.resolve(selectRange(rows, range, (row) => publicProfileSchema.parse(row)));
    },
    addReport(userId, reporterId) {
      const profile = findProfile(tables, userId);
      if (profile && insertReport(tables, userId, reporterId)) profile.reportCount += 1;
      return Promise.resolve(profile !== undefined);
    },
    listFlagged: () => Promise.resolve(selectFlagged(profiles)),
    updateModeration: (userId, changes) =>
      Promise.resolve(updateRow(findProfile(tables, userId), changes)),
  };
}
