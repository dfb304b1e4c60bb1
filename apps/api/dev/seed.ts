import type { Repositories } from '../src/repositories/index.js';
import { hashSecret } from '../src/services/hashing.js';
import { TEST_LOGINS } from './test-logins.js';

/** Adds the test logins that are missing, and leaves existing rows as they are. */
export async function seedRepositories(repositories: Repositories): Promise<void> {
  for (const { id, email, password } of Object.values(TEST_LOGINS)) {
    await repositories.users.insert({
      id,
      email,
      emailVerified: true,
      passwordHash: await hashSecret(password),
      suspended: false,
      createdAt: new Date(),
    });
  }
}
