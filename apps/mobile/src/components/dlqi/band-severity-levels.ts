import type { DlqiBand } from '@psolace/core/dlqi';
import type { SeverityLevel } from '@psolace/core/entries';

/** The severity colour of each band. */
export const BAND_SEVERITY_LEVELS: Record<DlqiBand, SeverityLevel> = {
  noEffect: 0,
  small: 1,
  moderate: 2,
  veryLarge: 3,
  extremelyLarge: 4,
};
