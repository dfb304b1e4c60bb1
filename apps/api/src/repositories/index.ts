import type { SessionRepository, SignInCodeRepository, UserRepository } from './accounts.js';
import type { BlockRepository, ProfileRepository, TipRepository } from './community.js';

export interface Repositories {
  users: UserRepository;
  sessions: SessionRepository;
  signInCodes: SignInCodeRepository;
  profiles: ProfileRepository;
  tips: TipRepository;
  blocks: BlockRepository;
  /** Rejects when the storage is unreachable. */
  checkConnection(): Promise<void>;
}
