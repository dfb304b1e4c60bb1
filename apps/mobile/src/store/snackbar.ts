import { create } from 'zustand';

interface SnackbarMessage {
  message: string;
  action?: { label: string; onPress: () => unknown };
}

export const useSnackbarStore = create<{ snackbar: SnackbarMessage | null }>(() => ({
  snackbar: null,
}));

export function showSnackbar(snackbar: SnackbarMessage): void {
  useSnackbarStore.setState({ snackbar });
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ snackbar: null });
}
