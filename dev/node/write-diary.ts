import { type DiaryTables, TABLE_NAMES } from '@psolace/core/backup';

import * as schema from '@/db/schema';
import { type DiaryStorage, listPhotoPaths } from '@/services/backup/photo-transfer';
import { getPhotoDirectoryUri } from '@/services/photos/photo-paths';

import { insertRows } from '../sample-diaries/sample-context';

/** Fills an empty diary with `tables` and a file for each path of each photo. */
export async function writeDiary(
  { database, fileSystem, userId }: DiaryStorage,
  tables: DiaryTables,
  getPhotoBytes: (photoPath: string) => Uint8Array,
): Promise<void> {
  for (const name of TABLE_NAMES) await insertRows(database, schema[name], tables[name]);
  for (const photoPath of tables.photos.flatMap(listPhotoPaths)) {
    const uri = `${getPhotoDirectoryUri(fileSystem, userId)}/${photoPath}`;
    await fileSystem.writeBytes(uri, getPhotoBytes(photoPath));
  }
}
