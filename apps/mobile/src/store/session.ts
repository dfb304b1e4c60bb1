import { create } from 'zustand';

import type { User } from '@/api/types';

export type Session =
  | { status: 'signedOut'; user: null; token: null }
  | { status: 'signedIn'; user: User; token: string }
  // The server ended the session. `diaryOnly` follows `expired` after "Continue to my diary".
  | { status: 'expired' | 'diaryOnly'; user: User; token: null };

export const SIGNED_OUT_SESSION: Session = { status: 'signedOut', user: null, token: null };

/** Changed only by services/session.ts, which also stores it. */
export const useSessionStore = create<Session>(() => SIGNED_OUT_SESSION);

/** Returns the id of the account whose diary is open, or null on the sign-in screens. */
export function selectDiaryUserId({ status, user }: Session): string | null {
  return status === 'signedIn' || status === 'diaryOnly' ? user.id : null;
}
