import * as v from 'valibot';

import { localDateSchema, localTimeSchema } from '../dates';
import { photoSchema } from './photo';

export const photoFormSchema = v.object({
  date: localDateSchema,
  time: v.nullable(localTimeSchema),
  caption: photoSchema.entries.caption,
});
export type PhotoFormValues = v.InferOutput<typeof photoFormSchema>;
