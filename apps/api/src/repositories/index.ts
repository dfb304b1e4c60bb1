import type { SessionRepository, SignInCodeRepository, UserRepository } from './accounts.js';

export interface Repositories {
  users: UserRepository;
  sessions: SessionRepository;
  signInCodes: SignInCodeRepository;
  /** Rejects when the storage is unreachable. */
  checkConnection(): Promise<void>;
}
