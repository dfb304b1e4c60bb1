import type { Treatment } from '@psolace/core/treatments';
import type { Href } from 'expo-router';

import type { Database } from '@/db/database';
import { treatments } from '@/db/schema';

import { launchDiary } from './render-app';

export function launchWithTreatment(
  treatment: Treatment,
  href?: Href,
  insertMore?: (database: Database) => PromiseLike<unknown>,
): Promise<Database> {
  return launchDiary({
    href,
    insertData: async (database) => {
      await database.insert(treatments).values(treatment);
      await insertMore?.(database);
    },
  });
}
