import * as v from 'valibot';

import { storedRecordSchema } from '../dates';
import { createOptionalTextSchema } from '../text';

export const BODY_SIDES = ['front', 'back'] as const;
export type BodySide = (typeof BODY_SIDES)[number];

export const BODY_POINT_LABEL_MAX_LENGTH = 60;

export const bodyPointDetailsSchema = v.object({
  label: createOptionalTextSchema(BODY_POINT_LABEL_MAX_LENGTH),
  isPrivate: v.boolean(),
});
export type BodyPointDetails = v.InferOutput<typeof bodyPointDetailsSchema>;

const coordinateSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1));

export const bodyPointSchema = v.object({
  ...storedRecordSchema.entries,
  ...bodyPointDetailsSchema.entries,
  side: v.picklist(BODY_SIDES),
  x: coordinateSchema,
  y: coordinateSchema,
});
export type BodyPoint = v.InferOutput<typeof bodyPointSchema>;

export type BodyPosition = Pick<BodyPoint, 'side' | 'x' | 'y'>;
