import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '../src/durations.js';
import type { Repositories } from '../src/repositories/index.js';
import { hashSecret } from '../src/services/hashing.js';
import { createUser } from '../src/services/users.js';
import { SAMPLE_MEMBERS } from './sample-community.js';
import { TEST_LOGINS } from './test-logins.js';

async function seedTestLogins({ users }: Repositories): Promise<void> {
  for (const { id, email, password } of Object.values(TEST_LOGINS)) {
    await users.insert({
      id,
      email,
      emailVerified: true,
      passwordHash: await hashSecret(password),
      suspended: false,
      createdAt: new Date(),
    });
  }
}

async function seedCommunity(repositories: Repositories): Promise<void> {
  const newTips = [];
  for (const { signInEmail: email, profile, tips } of SAMPLE_MEMBERS) {
    const { id: userId } =
      (await repositories.users.findByEmail(email)) ??
      (await createUser(repositories, { email, emailVerified: true, passwordHash: null }));
    if (await repositories.profiles.findByUserId(userId)) continue;

    await repositories.profiles.upsert({
      ...profile,
      userId,
      published: true,
      updatedAt: new Date(),
    });
    newTips.push(...tips.map((tip) => ({ ...tip, authorId: userId })));
  }

  // The feed is in insertion order.
  newTips.sort((first, second) => second.ageHours - first.ageHours);
  for (const { authorId, text, ageHours } of newTips) {
    const createdAt = new Date(Date.now() - ageHours * HOUR_MS);
    await repositories.tips.insert({ id: randomUUID(), authorId, text, createdAt });
  }
}

/** Adds the missing test logins and sample members, and leaves existing ones as they are. */
export async function seedRepositories(repositories: Repositories): Promise<void> {
  await seedTestLogins(repositories);
  await seedCommunity(repositories);
}
