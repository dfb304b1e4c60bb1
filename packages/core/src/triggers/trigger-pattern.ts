import type { DailyEntry, LIFESTYLE_FIELDS } from '../entries';
import type { SymptomEntry } from '../statistics';

export type TriggerField = (typeof LIFESTYLE_FIELDS)[number];

/** The entry fields that the search reads. */
export type TriggerEntry = SymptomEntry & Pick<DailyEntry, TriggerField | 'triggerTags'>;

/** `source` tells the field `stress` from a user's tag of the same name. */
export type TriggerFactor =
  { source: 'field'; factor: TriggerField } | { source: 'tag'; factor: string };

export type TriggerPattern = TriggerFactor & {
  lagDays: number;
  /**
   * The symptom score `lagDays` after a day with the factor above its mean (or present), minus the
   * score after any other day, in score points.
   */
  effectSize: number;
  /** The number of logged days whose factor value `lagDays` earlier is recorded. */
  sampleSize: number;
};
