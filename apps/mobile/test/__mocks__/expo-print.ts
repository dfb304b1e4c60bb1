import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';
import type { FilePrintOptions, FilePrintResult } from 'expo-print';

/** Writes the HTML itself where the package writes its PDF file. */
export const printToFileAsync = jest.fn(
  async ({ html = '' }: FilePrintOptions): Promise<FilePrintResult> => {
    const file = new File(Paths.cache, 'Print', `${randomUUID()}.pdf`);
    file.create({ intermediates: true });
    file.write(new TextEncoder().encode(html));
    return { uri: file.uri, numberOfPages: 1 };
  },
);
