import { sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.js';
import type { Repositories } from '../index.js';
import { createSessionRepository } from './sessions.js';
import { createSignInCodeRepository } from './sign-in-codes.js';
import { createUserRepository } from './users.js';

export function createMysqlRepositories(database: Database): Repositories {
  return {
    users: createUserRepository(database),
    sessions: createSessionRepository(database),
    signInCodes: createSignInCodeRepository(database),
    async checkConnection() {
      await database.execute(sql`select 1`);
    },
  };
}
