import { shareAsync } from 'expo-sharing';

import { runSystemDialog } from './system-dialog';

export interface Sharing {
  /**
   * Shows the share sheet. It resolves identically on cancel and on success, and on Android a
   * second call rejects while one is pending. The recipient can read the file after it resolves.
   */
  shareFile: (uri: string, options: { mimeType: string; dialogTitle: string }) => Promise<void>;
}

export const expoSharing: Sharing = {
  shareFile: (uri, options) => runSystemDialog(() => shareAsync(uri, options)),
};
