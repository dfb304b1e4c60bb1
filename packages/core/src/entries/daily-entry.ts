import * as v from 'valibot';

import { idSchema, localDateSchema, storedRecordSchema } from '../dates';
import { createNumberSchema, createOptionalTextSchema, createTextSchema } from '../text';
import { HANDPRINT_RANGES, HIGH_IMPACT_SITES, MEASURE_RANGES, SYMPTOM_RANGE } from './entry-fields';
import { JOINT_IDS } from './joints';
import { normalizeTriggerTag, TRIGGER_TAG_MAX_COUNT, TRIGGER_TAG_MAX_LENGTH } from './trigger-tags';

const symptomSchema = createNumberSchema(SYMPTOM_RANGE);

export const triggerTagSchema = v.pipe(
  v.string(),
  v.transform(normalizeTriggerTag),
  createTextSchema(1, TRIGGER_TAG_MAX_LENGTH),
);

/** What the user enters for one day. Null means "not answered" and enters no statistic. */
export const entryValuesSchema = v.object({
  redness: symptomSchema,
  scaling: symptomSchema,
  itching: symptomSchema,
  skinPain: symptomSchema,
  jointPain: symptomSchema,
  nailChanges: v.boolean(),
  jointSwelling: v.boolean(),
  swollenJoints: v.pipe(v.array(v.picklist(JOINT_IDS)), v.maxLength(JOINT_IDS.length)),

  mood: v.nullable(createNumberSchema(MEASURE_RANGES.mood)),
  stress: v.nullable(createNumberSchema(MEASURE_RANGES.stress)),
  sleepHours: v.nullable(createNumberSchema(MEASURE_RANGES.sleepHours)),
  sleepQuality: v.nullable(createNumberSchema(MEASURE_RANGES.sleepQuality)),

  alcoholUnits: v.nullable(createNumberSchema(MEASURE_RANGES.alcoholUnits)),
  exerciseMinutes: v.nullable(createNumberSchema(MEASURE_RANGES.exerciseMinutes)),
  smoked: v.nullable(v.boolean()),
  dietNote: createOptionalTextSchema(),
  triggerTags: v.pipe(v.array(triggerTagSchema), v.maxLength(TRIGGER_TAG_MAX_COUNT)),

  handprints: v.nullable(
    v.object({
      head: createNumberSchema(HANDPRINT_RANGES.head),
      arms: createNumberSchema(HANDPRINT_RANGES.arms),
      trunk: createNumberSchema(HANDPRINT_RANGES.trunk),
      legs: createNumberSchema(HANDPRINT_RANGES.legs),
    }),
  ),
  highImpactSites: v.nullable(
    v.pipe(v.array(v.picklist(HIGH_IMPACT_SITES)), v.maxLength(HIGH_IMPACT_SITES.length)),
  ),

  morningStiffnessMinutes: v.nullable(createNumberSchema(MEASURE_RANGES.morningStiffnessMinutes)),
  fatigue: v.nullable(createNumberSchema(MEASURE_RANGES.fatigue)),
  dactylitis: v.nullable(v.boolean()),
  heelPain: v.nullable(v.boolean()),
  lowBackPain: v.nullable(v.boolean()),

  sideEffects: createOptionalTextSchema(),
  note: createOptionalTextSchema(),
});
export type EntryValues = v.InferOutput<typeof entryValuesSchema>;

export const dailyEntrySchema = v.object({
  ...storedRecordSchema.entries,
  ...entryValuesSchema.entries,
  date: localDateSchema,
  programRunId: v.nullable(idSchema),
  bodySurfaceAreaPercent: v.nullable(v.pipe(v.number(), v.minValue(0), v.maxValue(100))),
});
export type DailyEntry = v.InferOutput<typeof dailyEntrySchema>;
