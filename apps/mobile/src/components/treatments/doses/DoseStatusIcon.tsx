import type { Dose } from '@psolace/core/treatments';
import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';

const STATUS_ICONS = {
  taken: { name: 'checkmark-circle', color: 'primary' },
  skipped: { name: 'remove-circle', color: 'textSecondary' },
  unrecorded: { name: 'ellipse-outline', color: 'inputBorder' },
} as const;

export function DoseStatusIcon({ dose }: { dose: Dose | null }): ReactNode {
  return <Icon size={26} {...STATUS_ICONS[dose?.status ?? 'unrecorded']} />;
}
