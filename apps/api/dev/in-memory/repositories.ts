import type { Repositories } from '../../src/repositories/index.js';
import {
  createSessionRepository,
  createSignInCodeRepository,
  createUserRepository,
} from './accounts.js';
import { createBlockRepository } from './blocks.js';
import { createProfileRepository } from './profiles.js';
import { Tables } from './tables.js';
import { createTipRepository } from './tips.js';

export function createInMemoryRepositories(): Repositories {
  const tables = new Tables();
  return {
    users: createUserRepository(tables),
    sessions: createSessionRepository(tables),
    signInCodes: createSignInCodeRepository(tables),
    profiles: createProfileRepository(tables),
    tips: createTipRepository(tables),
    blocks: createBlockRepository(tables),
    checkConnection: () => Promise.resolve(),
  };
}
