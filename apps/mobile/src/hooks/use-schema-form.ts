import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { describeValidationIssue } from '@/i18n/describe-validation-issue';

/**
 * A React Hook Form that `schema` validates, with the app's validation messages. `Input` may be
 * wider than the schema accepts, such as null for a required value that is not yet set.
 */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  const resolver: Resolver<Input, unknown, Output> = zodResolver(schema, {
    error: describeValidationIssue,
  });
  return useForm({ resolver, defaultValues });
}
