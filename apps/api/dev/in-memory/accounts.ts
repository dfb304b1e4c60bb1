import type {
  SessionRepository,
  SessionRow,
  SignInCodeRepository,
  UserRepository,
  UserRow,
} from '../../src/repositories/accounts.js';
import { findProfile } from './profiles.js';
import { deleteRows, type Tables, updateRow } from './tables.js';

function findUser({ users }: Tables, id: string): UserRow | undefined {
  return users.find((user) => user.id === id);
}

function findSession({ sessions }: Tables, tokenHash: string): SessionRow | undefined {
  return sessions.find((session) => session.tokenHash === tokenHash);
}

export function createUserRepository(tables: Tables): UserRepository {
  const { users, sessions } = tables;
  return {
    insert(user) {
      const isNew = !users.some(({ id, email }) => id === user.id || email === user.email);
      if (isNew) users.push({ ...user });
      return Promise.resolve(isNew);
    },
    findByEmail: (email) =>
      Promise.resolve(structuredClone(users.find((user) => user.email === email))),
    markVerified(id) {
      updateRow(findUser(tables, id), { emailVerified: true });
      return Promise.resolve();
    },
    markVerifiedAndRevokeCredentials(id) {
      updateRow(findUser(tables, id), { emailVerified: true, passwordHash: null });
      deleteRows(sessions, (session) => session.userId === id);
      return Promise.resolve();
    },
    replacePassword(id, passwordHash, keptTokenHash) {
      if (!findSession(tables, keptTokenHash)) return Promise.resolve(false);
      deleteRows(sessions, ({ userId, tokenHash }) => userId === id && tokenHash !== keptTokenHash);
      return Promise.resolve(updateRow(findUser(tables, id), { passwordHash }));
    },
    setSuspended: (id, suspended) =>
      Promise.resolve(updateRow(findUser(tables, id), { suspended })),
    delete({ id, email }) {
      deleteRows(users, (user) => user.id === id);
      deleteRows(sessions, (session) => session.userId === id);
      deleteRows(tables.signInCodes, (code) => code.email === email);
      deleteRows(tables.profiles, (profile) => profile.userId === id);
      deleteRows(tables.tips, (tip) => tip.authorId === id);
      deleteRows(tables.reports, (report) => report.reporterId === id);
      deleteRows(tables.blocks, (block) => block.blockerId === id || block.blockedId === id);
      return Promise.resolve();
    },
  };
}

export function createSessionRepository(tables: Tables): SessionRepository {
  const { sessions } = tables;
  return {
    insert(session) {
      sessions.push(session);
      return Promise.resolve();
    },
    findByTokenHash(tokenHash) {
      const session = findSession(tables, tokenHash);
      const user = session && findUser(tables, session.userId);
      if (!user) return Promise.resolve(undefined);

      const profilePublished = findProfile(tables, user.id)?.published ?? false;
      return Promise.resolve({ ...session, user: { ...user }, profilePublished });
    },
    update(tokenHash, changes) {
      updateRow(findSession(tables, tokenHash), changes);
      return Promise.resolve();
    },
    delete(tokenHash) {
      deleteRows(sessions, (session) => session.tokenHash === tokenHash);
      return Promise.resolve();
    },
    deleteExpired(now) {
      deleteRows(sessions, (session) => session.expiresAt <= now);
      return Promise.resolve();
    },
  };
}

export function createSignInCodeRepository({ signInCodes }: Tables): SignInCodeRepository {
  return {
    upsert(code) {
      deleteRows(signInCodes, ({ email }) => email === code.email);
      signInCodes.push(code);
      return Promise.resolve();
    },
    consumeAttempt(email, now) {
      const code = signInCodes.find(
        (row) => row.email === email && row.remainingAttemptCount > 0 && row.expiresAt > now,
      );
      if (code) code.remainingAttemptCount -= 1;
      return Promise.resolve(code?.codeHash);
    },
    delete: (email, codeHash) =>
      Promise.resolve(
        deleteRows(signInCodes, (code) => code.email === email && code.codeHash === codeHash),
      ),
    deleteExpired(now) {
      deleteRows(signInCodes, (code) => code.expiresAt <= now);
      return Promise.resolve();
    },
  };
}
