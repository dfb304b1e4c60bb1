import { z } from 'zod';

import { API_ERRORS } from '../errors.js';

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(API_ERRORS)).meta({ id: 'ErrorCode' }),
      message: z
        .string()
        .meta({ description: 'For developers. Clients choose their text by code.' }),
      field: z.string().optional().meta({ description: 'The input that caused the error.' }),
    }),
  })
  .meta({ id: 'ErrorResponse' });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
