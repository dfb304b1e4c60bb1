import * as v from 'valibot';

import { idSchema, localDateSchema } from '../dates';
import { createOptionalTextSchema } from '../text';

export const SUMMARY_SECTIONS = ['lifestyle', 'mood', 'notes', 'dlqiAnswers'] as const;
export type SummarySection = (typeof SUMMARY_SECTIONS)[number];

export const TOPIC_MAX_LENGTH = 160;
export const FULL_NAME_MAX_LENGTH = 60;
/** Every chosen photo is held in memory while the PDF is built. */
export const SUMMARY_MAX_PHOTO_COUNT = 20;

const topicSchema = createOptionalTextSchema(TOPIC_MAX_LENGTH);

export const summaryDetailsSchema = v.object({
  /** The things to discuss. */
  topics: v.strictTuple([topicSchema, topicSchema, topicSchema]),
  fullName: createOptionalTextSchema(FULL_NAME_MAX_LENGTH),
  birthDate: v.nullable(localDateSchema),
});
export type SummaryDetails = v.InferOutput<typeof summaryDetailsSchema>;

const summaryOptionsSchema = v.object({
  ...summaryDetailsSchema.entries,
  sections: v.array(v.picklist(SUMMARY_SECTIONS)),
  photoIds: v.pipe(v.array(idSchema), v.maxLength(SUMMARY_MAX_PHOTO_COUNT)),
});
export type SummaryOptions = v.InferOutput<typeof summaryOptionsSchema>;

export const DEFAULT_SUMMARY_OPTIONS: SummaryOptions = {
  topics: [null, null, null],
  fullName: null,
  birthDate: null,
  sections: ['lifestyle', 'mood', 'notes'],
  photoIds: [],
};

/** Returns the defaults for a missing or invalid value: a restored backup can hold any JSON. */
export function parseSummaryOptions(storedValue: unknown): SummaryOptions {
  return v.parse(v.fallback(summaryOptionsSchema, DEFAULT_SUMMARY_OPTIONS), storedValue);
}

/**
 * Adds or removes `photoId`, within the limit. A chosen photo that is not among `offeredIds` is
 * dropped, so that it cannot use up the limit unseen.
 */
export function togglePhotoChoice(
  chosenIds: readonly string[],
  photoId: string,
  offeredIds: readonly string[],
): string[] {
  const visibleIds = chosenIds.filter((id) => offeredIds.includes(id));
  if (visibleIds.includes(photoId)) return visibleIds.filter((id) => id !== photoId);
  return [...visibleIds, photoId].slice(0, SUMMARY_MAX_PHOTO_COUNT);
}
