export const SKIN_SYMPTOMS = ['redness', 'scaling', 'itching', 'skinPain'] as const;
export const SYMPTOMS = [...SKIN_SYMPTOMS, 'jointPain'] as const;
export type Symptom = (typeof SYMPTOMS)[number];
export type SymptomRatings = Record<Symptom, number>;

/** The wellbeing and lifestyle fields that can precede a flare. Mood is as likely to follow one. */
export const LIFESTYLE_FIELDS = [
  'stress',
  'sleepHours',
  'sleepQuality',
  'alcoholUnits',
  'exerciseMinutes',
  'smoked',
] as const;

export interface NumericRange {
  min: number;
  max: number;
  step: number;
}

export const SYMPTOM_RANGE: NumericRange = { min: 0, max: 10, step: 1 };

/** The optional numeric fields of an entry. */
export const MEASURE_RANGES = {
  mood: { min: 1, max: 5, step: 1 },
  stress: { min: 0, max: 10, step: 1 },
  sleepHours: { min: 0, max: 24, step: 0.5 },
  sleepQuality: { min: 1, max: 5, step: 1 },
  alcoholUnits: { min: 0, max: 50, step: 1 },
  exerciseMinutes: { min: 0, max: 600, step: 1 },
  morningStiffnessMinutes: { min: 0, max: 1440, step: 1 },
  fatigue: { min: 0, max: 10, step: 1 },
} satisfies Record<string, NumericRange>;

export const BODY_REGIONS = ['head', 'arms', 'trunk', 'legs'] as const;
export type BodyRegion = (typeof BODY_REGIONS)[number];

/** One handprint is 1% of the body surface, so each maximum is the region's share of it. */
export const HANDPRINT_RANGES: Record<BodyRegion, NumericRange> = {
  head: { min: 0, max: 10, step: 0.5 },
  arms: { min: 0, max: 20, step: 0.5 },
  trunk: { min: 0, max: 30, step: 0.5 },
  legs: { min: 0, max: 40, step: 0.5 },
};

export const HIGH_IMPACT_SITES = [
  'scalp',
  'face',
  'hands',
  'feet',
  'nails',
  'genitals',
  'skinFolds',
] as const;
export type HighImpactSite = (typeof HIGH_IMPACT_SITES)[number];
