import {
  type DefaultValues,
  type FieldValues,
  get,
  type Resolver,
  set,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import * as v from 'valibot';

import { describeValidationIssue } from '@/i18n/describe-validation-issue';

// Metro resolves @hookform/resolvers as CommonJS, which would bundle React Hook Form and Valibot twice.
function createResolver<Input extends FieldValues, Output>(
  schema: v.GenericSchema<Input, Output>,
): Resolver<Input, unknown, Output> {
  return (values) => {
    const result = v.safeParse(schema, values, { message: describeValidationIssue });
    if (result.success) return { values: result.output, errors: {} };

    const errors = {};
    for (const issue of result.issues) {
      const path = v.getDotPath(issue) ?? 'root';
      if (!get(errors, path)) set(errors, path, { type: issue.type, message: issue.message });
    }
    return { values: {}, errors };
  };
}

/**
 * A React Hook Form that `schema` validates, with the app's validation messages. `Input` may be
 * wider than the schema accepts, such as null for a required value that is not yet set.
 */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: v.GenericSchema<Input, Output>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  return useForm({ resolver: createResolver(schema), defaultValues });
}
