import { type EntryDraft, SYMPTOMS } from '@psolace/core/entries';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import { FieldError } from '@/components/ui/FieldError';
import { SaveButton } from '@/components/ui/SaveButton';
import { useEntryFormContext, useSaveEntry } from '@/hooks/entries/use-entry-form';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useTranslation } from '@/hooks/use-translation';
import { EditWindowError, type EntryFormData } from '@/services/entries';

export function EntryFooter({ formData }: { formData: EntryFormData }): ReactNode {
  const { t } = useTranslation('entry');
  const isLargeText = useIsLargeText();
  const { control, handleSubmit } = useEntryFormContext();
  const { errors } = useFormState({ control });
  const ratings = useWatch({ control, name: SYMPTOMS });
  const saveMutation = useSaveEntry(formData);

  // The form is several screens long, so an invalid field can be out of view.
  const invalidLabels = (Object.keys(errors) as (keyof EntryDraft)[]).map((name) =>
    t(`fields.${name}`).toLowerCase(),
  );
  const ratedCount = ratings.filter((rating) => rating !== null).length;

  return (
    <>
      {invalidLabels.length > 0 && (
        <FieldError message={t('invalidFields', { fields: invalidLabels.join(', ') })} />
      )}
      <SaveButton
        status={saveMutation.status}
        errorMessage={
          saveMutation.error instanceof EditWindowError ? t('readOnly.refused') : undefined
        }
        leading={
          <Column style={styles.progress}>
            <AppText variant="secondary" weight="semiBold">
              {t('ratedCount', { rated: ratedCount, total: SYMPTOMS.length })}
            </AppText>
            {!isLargeText && (
              <AppText variant="secondary" color="textSecondary">
                {t(ratedCount < SYMPTOMS.length ? 'ratingsRequired' : 'restOptional')}
              </AppText>
            )}
          </Column>
        }
        onPress={handleSubmit((values) => saveMutation.mutate(values))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, flexShrink: 1 },
});
