import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/** Accepts only the file:// URI of an existing file, and resolves without an outcome. */
export const shareAsync = jest.fn(async (uri: string): Promise<void> => {
  if (!existsSync(fileURLToPath(uri))) throw new Error(`No file exists at uri ${uri}`);
});
