import { findPreference, savePreference } from '@/db/repositories/key-value';

import { useDiaryMutation } from './use-diary-mutation';
import { useDiaryQuery } from './use-diary-query';

/** A stored per-account value and its setter. The value is undefined while it loads. */
export function usePreference<Value>(
  key: string,
  defaultValue: Value,
): [Value | undefined, (value: NonNullable<Value>) => void] {
  const query = useDiaryQuery(['preference', key], (database) =>
    findPreference<Value>(database, key),
  );
  const mutation = useDiaryMutation((database, value: Value) =>
    savePreference(database, key, value),
  );
  return [query.data === null ? defaultValue : query.data, mutation.mutate];
}
