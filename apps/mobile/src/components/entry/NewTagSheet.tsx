import { TRIGGER_TAG_MAX_LENGTH, triggerTagSchema } from '@psolace/core/entries';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useTranslation } from '@/hooks/use-translation';

const newTagSchema = v.object({ tag: triggerTagSchema });

interface NewTagSheetProps {
  onAdd: (tag: string) => void;
  onClose: () => void;
}

export function NewTagSheet({ onAdd, onClose }: NewTagSheetProps): ReactNode {
  const { t } = useTranslation('entry');
  const { control, handleSubmit } = useSchemaForm(newTagSchema, { tag: '' });
  const submitTag = handleSubmit(({ tag }) => onAdd(tag));
  return (
    <Sheet
      visible
      title={t('tags.addTitle')}
      onClose={onClose}
      footer={<Button label={t('tags.add')} onPress={submitTag} />}
    >
      <FormTextField
        control={control}
        name="tag"
        label={t('tags.label')}
        placeholder={t('tags.placeholder')}
        lengthLimit={TRIGGER_TAG_MAX_LENGTH}
        autoFocus
        onSubmitEditing={() => void submitTag()}
      />
    </Sheet>
  );
}
