import { z } from 'zod';

import { localDateSchema, localTimeSchema } from '../dates';
import { photoSchema } from './photo';

export const photoFormSchema = z.object({
  date: localDateSchema,
  time: localTimeSchema.nullable(),
  caption: photoSchema.shape.caption,
});
export type PhotoFormValues = z.infer<typeof photoFormSchema>;
