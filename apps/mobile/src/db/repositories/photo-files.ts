import type { Database } from '@/db/database';
import { photos } from '@/db/schema/photos';

// Apart from photos.ts, which imports expo-crypto: restore also runs in Node, for its benchmark.
export async function listPhotoFileUris(database: Database): Promise<string[]> {
  const rows = await database.select({ fileUri: photos.fileUri }).from(photos);
  return rows.map((row) => row.fileUri);
}
