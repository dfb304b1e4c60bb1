import type { KeyPrefix, Namespace, TFunction } from 'i18next';
import { useState } from 'react';

import { i18n } from '@/i18n';

/**
 * Returns i18next's `t` for `namespace`. The language never changes while the app runs, so this
 * leaves out the subscription and the copy of the instance that react-i18next makes per component.
 */
export function useTranslation<
  const Names extends Namespace = 'common',
  Prefix extends KeyPrefix<Names> = undefined,
>(namespace?: Names, options?: { keyPrefix: Prefix }): { t: TFunction<Names, Prefix> } {
  const [translation] = useState(() => ({
    t: i18n.getFixedT<Names, Prefix, Names>(i18n.language, namespace, options?.keyPrefix),
  }));
  return translation;
}
