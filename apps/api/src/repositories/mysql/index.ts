import { sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.js';
import type { Repositories } from '../index.js';
import { createBlockRepository } from './blocks.js';
import { createProfileRepository } from './profiles.js';
import { createSessionRepository } from './sessions.js';
import { createSignInCodeRepository } from './sign-in-codes.js';
import { createTipRepository } from './tips.js';
import { createUserRepository } from './users.js';

export function createMysqlRepositories(database: Database): Repositories {
  return {
    users: createUserRepository(database),
    sessions: createSessionRepository(database),
    signInCodes: createSignInCodeRepository(database),
    profiles: createProfileRepository(database),
    tips: createTipRepository(database),
    blocks: createBlockRepository(database),
    async checkConnection() {
      await database.execute(sql`select 1`);
    },
  };
}
