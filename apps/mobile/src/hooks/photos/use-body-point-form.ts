import { type BodyPointDetails, bodyPointDetailsSchema } from '@psolace/core/photos';
import type { UseFormReturn } from 'react-hook-form';

import { useSchemaForm } from '@/hooks/use-schema-form';

export function useBodyPointForm({
  label,
  isPrivate,
}: BodyPointDetails): UseFormReturn<BodyPointDetails, unknown, BodyPointDetails> {
  return useSchemaForm(bodyPointDetailsSchema, { label, isPrivate });
}
