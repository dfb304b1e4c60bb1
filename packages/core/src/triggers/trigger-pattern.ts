export const TRIGGER_FIELDS = [
  'stress',
  'sleepHours',
  'sleepQuality',
  'alcoholUnits',
  'exerciseMinutes',
  'smoked',
] as const;
export type TriggerField = (typeof TRIGGER_FIELDS)[number];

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
