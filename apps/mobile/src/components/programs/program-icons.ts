import type { ProgramType, WeekNumber } from '@psolace/core/programs';

import type { IconName } from '@/components/ui/Icon';

export const PROGRAM_ICONS: Record<ProgramType, IconName> = {
  my_psoriasis: 'leaf-outline',
  my_psa: 'hand-left-outline',
  my_treatment: 'medkit-outline',
};

export const GUIDE_ICONS: Record<ProgramType, Record<WeekNumber, IconName>> = {
  my_psoriasis: {
    1: 'flag-outline',
    2: 'camera-outline',
    3: 'snow-outline',
    4: 'search-outline',
    5: 'locate-outline',
    6: 'people-outline',
    7: 'heart-outline',
    8: 'document-text-outline',
  },
  my_psa: {
    1: 'body-outline',
    2: 'alarm-outline',
    3: 'hand-left-outline',
    4: 'footsteps-outline',
    5: 'battery-half-outline',
    6: 'walk-outline',
    7: 'umbrella-outline',
    8: 'document-text-outline',
  },
  my_treatment: {
    1: 'flag-outline',
    2: 'repeat-outline',
    3: 'hourglass-outline',
    4: 'reader-outline',
    5: 'analytics-outline',
    6: 'trail-sign-outline',
    7: 'airplane-outline',
    8: 'document-text-outline',
  },
};
