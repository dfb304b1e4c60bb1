import type { TreatmentKind } from '@psolace/core/treatments';

import type { IconName } from '@/components/ui/Icon';

export const TREATMENT_ICONS: Record<TreatmentKind, IconName> = {
  topical: 'water-outline',
  tablet: 'medical-outline',
  injection: 'eyedrop-outline',
  infusion: 'flask-outline',
  phototherapy: 'sunny-outline',
  other: 'medkit-outline',
};
