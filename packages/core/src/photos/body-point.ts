import { z } from 'zod';

import { storedRecordSchema } from '../dates';
import { createOptionalTextSchema } from '../text';

export const BODY_SIDES = ['front', 'back'] as const;
export type BodySide = (typeof BODY_SIDES)[number];

export const BODY_POINT_LABEL_MAX_LENGTH = 60;

export const bodyPointDetailsSchema = z.object({
  label: createOptionalTextSchema(BODY_POINT_LABEL_MAX_LENGTH),
  isPrivate: z.boolean(),
});
export type BodyPointDetails = z.infer<typeof bodyPointDetailsSchema>;

export const bodyPointSchema = storedRecordSchema.extend({
  ...bodyPointDetailsSchema.shape,
  side: z.enum(BODY_SIDES),
  x: z.number().min(0).max(1),
  y: z.number().min(0).max(1),
});
export type BodyPoint = z.infer<typeof bodyPointSchema>;

export type BodyPosition = Pick<BodyPoint, 'side' | 'x' | 'y'>;
