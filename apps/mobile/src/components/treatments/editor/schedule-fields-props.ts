import type { ScheduleDraft } from '@psolace/core/treatments';

/** The props of the fields of one schedule type. */
export interface ScheduleFieldsProps {
  draft: ScheduleDraft;
  /** The paths in `Schedule` whose value is invalid, such as `laterPhase.weekdays`. */
  invalidPaths: string[];
  onChange: (changes: Partial<ScheduleDraft>) => void;
}
