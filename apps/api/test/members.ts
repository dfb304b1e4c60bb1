import { randomUUID } from 'node:crypto';

import type { Repositories } from '../src/repositories/index.js';
import type { Session } from '../src/schemas/accounts.js';
import type { ProfileInput } from '../src/schemas/community.js';
import { createSession } from '../src/services/sessions.js';
import { createUser } from '../src/services/users.js';

export const PASSWORD = 'correct horse battery';

export function buildProfileInput(overrides: Partial<ProfileInput> = {}): ProfileInput {
  return {
    displayName: 'Maja',
    diagnosis: 'pso',
    bio: '',
    email: null,
    published: true,
    ...overrides,
  };
}

export function createUniqueEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Stores a verified user with a published profile and a session, without the cost of Argon2. */
export async function insertMember(
  repositories: Repositories,
  profile: Partial<ProfileInput> = {},
): Promise<Session> {
  const email = createUniqueEmail();
  const user = await createUser(repositories, { email, emailVerified: true, passwordHash: null });
  await repositories.profiles.upsert({
    ...buildProfileInput(profile),
    userId: user.id,
    updatedAt: new Date(),
  });
  return createSession(repositories, user, 'code');
}
