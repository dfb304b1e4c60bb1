import type { ProgramType } from '@psolace/core/programs';

import type { ProgramGuides } from './guide';
import { psoriasisGuides } from './psoriasis';
import { psoriaticArthritisGuides } from './psoriatic-arthritis';
import { treatmentGuides } from './treatment';

export const guides: Record<ProgramType, ProgramGuides> = {
  my_psoriasis: psoriasisGuides,
  my_psa: psoriaticArthritisGuides,
  my_treatment: treatmentGuides,
};
