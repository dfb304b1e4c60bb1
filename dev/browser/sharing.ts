import type { Sharing } from '@/adapters/sharing';

import { readBlob } from './file-system';

/** Downloads the file. */
export const browserSharing: Sharing = {
  async shareFile(uri, { mimeType }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([await readBlob(uri)], { type: mimeType }));
    link.download = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
