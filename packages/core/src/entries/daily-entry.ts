import { z } from 'zod';

import { localDateSchema, storedRecordSchema } from '../dates';
import { createOptionalTextSchema, createTextSchema } from '../text';
import {
  HANDPRINT_RANGES,
  HIGH_IMPACT_SITES,
  MEASURE_RANGES,
  type NumericRange,
  SYMPTOM_RANGE,
} from './entry-fields';
import { JOINT_IDS } from './joints';
import { normalizeTriggerTag, TRIGGER_TAG_MAX_COUNT, TRIGGER_TAG_MAX_LENGTH } from './trigger-tags';

function createRangeSchema({ min, max, step }: NumericRange): z.ZodNumber {
  return z.number().min(min).max(max).multipleOf(step);
}

const symptomSchema = createRangeSchema(SYMPTOM_RANGE);

export const triggerTagSchema = z
  .string()
  .overwrite(normalizeTriggerTag)
  .pipe(createTextSchema(1, TRIGGER_TAG_MAX_LENGTH));

/** What the user enters for one day. Null means "not answered" and enters no statistic. */
export const entryValuesSchema = z.object({
  redness: symptomSchema,
  scaling: symptomSchema,
  itching: symptomSchema,
  skinPain: symptomSchema,
  jointPain: symptomSchema,
  nailChanges: z.boolean(),
  jointSwelling: z.boolean(),
  swollenJoints: z.array(z.enum(JOINT_IDS)).max(JOINT_IDS.length),

  mood: createRangeSchema(MEASURE_RANGES.mood).nullable(),
  stress: createRangeSchema(MEASURE_RANGES.stress).nullable(),
  sleepHours: createRangeSchema(MEASURE_RANGES.sleepHours).nullable(),
  sleepQuality: createRangeSchema(MEASURE_RANGES.sleepQuality).nullable(),

  alcoholUnits: createRangeSchema(MEASURE_RANGES.alcoholUnits).nullable(),
  exerciseMinutes: createRangeSchema(MEASURE_RANGES.exerciseMinutes).nullable(),
  smoked: z.boolean().nullable(),
  dietNote: createOptionalTextSchema(),
  triggerTags: z.array(triggerTagSchema).max(TRIGGER_TAG_MAX_COUNT),

  handprints: z
    .object({
      head: createRangeSchema(HANDPRINT_RANGES.head),
      arms: createRangeSchema(HANDPRINT_RANGES.arms),
      trunk: createRangeSchema(HANDPRINT_RANGES.trunk),
      legs: createRangeSchema(HANDPRINT_RANGES.legs),
    })
    .nullable(),
  highImpactSites: z.array(z.enum(HIGH_IMPACT_SITES)).max(HIGH_IMPACT_SITES.length).nullable(),

  morningStiffnessMinutes: createRangeSchema(MEASURE_RANGES.morningStiffnessMinutes).nullable(),
  fatigue: createRangeSchema(MEASURE_RANGES.fatigue).nullable(),
  dactylitis: z.boolean().nullable(),
  heelPain: z.boolean().nullable(),
  lowBackPain: z.boolean().nullable(),

  sideEffects: createOptionalTextSchema(),
  note: createOptionalTextSchema(),
});
export type EntryValues = z.infer<typeof entryValuesSchema>;

export const dailyEntrySchema = storedRecordSchema.extend({
  ...entryValuesSchema.shape,
  date: localDateSchema,
  programRunId: z.uuid().nullable(),
  bodySurfaceAreaPercent: z.number().min(0).max(100).nullable(),
});
export type DailyEntry = z.infer<typeof dailyEntrySchema>;
