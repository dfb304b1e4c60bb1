import { create } from 'zustand';

export interface PendingAccountDeletion {
  userId: string;
  /** `requested`: the server's outcome is unknown. `confirmed`: only the local data remains. */
  status: 'requested' | 'confirmed';
}

interface AccountDeletionState {
  pendingDeletion: PendingAccountDeletion | null;
  hasEraseFailed: boolean;
}

/** Changed only by services/account-deletion.ts, which also stores `pendingDeletion`. */
export const useAccountDeletionStore = create<AccountDeletionState>(() => ({
  pendingDeletion: null,
  hasEraseFailed: false,
}));
