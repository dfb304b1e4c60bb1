import type { Adapters } from '@/adapters';
import type { ApiSession } from '@/api/types';
import { type Session, SIGNED_OUT_SESSION, useSessionStore } from '@/store/session';
import { hideSnackbar } from '@/store/snackbar';

const TOKEN_KEY = 'session-token';
const ACCOUNT_KEY = 'session-account';

type SessionStorage = Pick<Adapters, 'deviceStorage' | 'secureStorage'>;
export type EndedSessionStatus = 'expired' | 'diaryOnly';
type StoredAccount = Pick<Session, 'status' | 'user'>;

async function readSession({ deviceStorage, secureStorage }: SessionStorage): Promise<Session> {
  const [accountJson, token] = await Promise.all([
    deviceStorage.getItem(ACCOUNT_KEY),
    secureStorage.getItem(TOKEN_KEY),
  ]);
  const { status, user } = accountJson
    ? (JSON.parse(accountJson) as StoredAccount)
    : SIGNED_OUT_SESSION;

  if (!user) {
    // The iOS Keychain can keep the token of a previous installation.
    if (token) await secureStorage.removeItem(TOKEN_KEY);
    return SIGNED_OUT_SESSION;
  }
  if (status === 'signedIn' && token) return { status, user, token };
  return { status: status === 'diaryOnly' ? status : 'expired', user, token: null };
}

async function saveSession(
  { deviceStorage, secureStorage }: SessionStorage,
  session: Session,
): Promise<void> {
  const { token, ...account } = session;
  await (token ? secureStorage.setItem(TOKEN_KEY, token) : secureStorage.removeItem(TOKEN_KEY));
  await deviceStorage.setItem(ACCOUNT_KEY, JSON.stringify(account satisfies StoredAccount));
  useSessionStore.setState(session, true);
}

/** Loads the stored session. It makes no request, so launch never waits for the network. */
export async function restoreSession(storage: SessionStorage): Promise<void> {
  useSessionStore.setState(await readSession(storage), true);
}

/** Stores the result of a sign-in, or a changed `user` of the current session. */
export async function startSession(
  storage: SessionStorage,
  { token, user }: ApiSession,
): Promise<void> {
  await saveSession(storage, { status: 'signedIn', user, token });
}

/** Handles a 401 for `token`. A late response to an earlier session changes nothing. */
export async function expireSession(storage: SessionStorage, token: string): Promise<void> {
  if (useSessionStore.getState().token === token) await setEndedSessionStatus(storage, 'expired');
}

/** Moves an ended session between Welcome (`expired`) and its diary (`diaryOnly`). */
export async function setEndedSessionStatus(
  storage: SessionStorage,
  status: EndedSessionStatus,
): Promise<void> {
  const { user } = useSessionStore.getState();
  if (!user) return;
  const session = { status, user, token: null };
  // A full disk must not lock the diary. Unsaved, the status is `expired` again after a restart.
  await saveSession(storage, session).catch(() => useSessionStore.setState(session, true));
}

/** Forgets the account on this device. Its diary files stay. */
export async function clearSession(storage: SessionStorage): Promise<void> {
  hideSnackbar();
  await saveSession(storage, SIGNED_OUT_SESSION);
}
