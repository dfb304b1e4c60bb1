import { randomUUID } from 'node:crypto';

import { ApiError } from '../errors.js';
import type { UserRow, UserSession } from '../repositories/accounts.js';
import type { Repositories } from '../repositories/index.js';
import type { User } from '../schemas/accounts.js';

export async function createUser(
  repositories: Repositories,
  values: Pick<UserRow, 'email' | 'emailVerified' | 'passwordHash'>,
): Promise<UserRow> {
  const user = { ...values, id: randomUUID(), suspended: false, createdAt: new Date() };
  if (!(await repositories.users.insert(user))) {
    throw new ApiError('email_taken', { field: 'email' });
  }
  return user;
}

export function serializeUser(user: UserSession['user']): User {
  return {
    id: user.id,
    email: user.email,
    emailVerified: user.emailVerified,
    hasPassword: user.passwordHash !== null,
  };
}
