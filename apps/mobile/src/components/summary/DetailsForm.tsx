import {
  FULL_NAME_MAX_LENGTH,
  summaryDetailsSchema,
  TOPIC_MAX_LENGTH,
} from '@psolace/core/summary';
import type { ReactNode } from 'react';
import { FormProvider, useController } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { DraftNotice } from '@/components/ui/DraftNotice';
import { FormTextField } from '@/components/ui/FormTextField';
import { SaveButton } from '@/components/ui/SaveButton';
import { Screen } from '@/components/ui/Screen';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { useSaveSummaryDetails } from '@/hooks/summary/use-summary-options';
import { useFormDraft } from '@/hooks/use-form-draft';
import { useProfile } from '@/hooks/use-profile';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import {
  type DetailsFormData,
  SUMMARY_DETAILS_DRAFT_KEY,
} from '@/services/summary/summary-options';

const TOPIC_INDEXES = [0, 1, 2] as const;

interface DetailsFormProps {
  header: ScreenHeaderProps;
  formData: DetailsFormData;
}

export function DetailsForm({ header, formData: { details, draft } }: DetailsFormProps): ReactNode {
  const { t } = useTranslation('summary');
  const { displayName } = useProfile();
  const today = useToday();
  const form = useSchemaForm(summaryDetailsSchema, draft ?? details);
  useFormDraft(form, SUMMARY_DETAILS_DRAFT_KEY);
  const birthDate = useController({ control: form.control, name: 'birthDate' });
  const saveMutation = useSaveSummaryDetails();

  return (
    <FormProvider {...form}>
      <Screen
        {...header}
        footer={
          <SaveButton
            status={saveMutation.status}
            onPress={form.handleSubmit((values) => saveMutation.mutate(values))}
          />
        }
      >
        {draft && <DraftNotice draftKey={SUMMARY_DETAILS_DRAFT_KEY} storedValues={details} />}
        <AppText color="textSecondary">{t('details.intro')}</AppText>
        <Card gap="lg">
          {TOPIC_INDEXES.map((index) => (
            <FormTextField
              key={index}
              control={form.control}
              name={`topics.${index}`}
              label={t(`details.topics.${index}`)}
              placeholder={index === 0 ? t('details.placeholder') : undefined}
              lengthLimit={TOPIC_MAX_LENGTH}
              multiline
            />
          ))}
        </Card>
        <Section title={t('details.identity')}>
          <Card gap="lg">
            <FormTextField
              control={form.control}
              name="fullName"
              label={t('details.fullName')}
              hint={t('details.fullNameHint', { name: displayName })}
              lengthLimit={FULL_NAME_MAX_LENGTH}
              autoComplete="name"
              autoCapitalize="words"
            />
            <DateField
              label={t('details.birthDate')}
              value={birthDate.field.value}
              maxDate={today}
              error={birthDate.fieldState.error?.message}
              onChange={birthDate.field.onChange}
            />
            {birthDate.field.value !== null && (
              <Button
                compact
                variant="text"
                label={t('details.removeBirthDate')}
                onPress={() => birthDate.field.onChange(null)}
              />
            )}
          </Card>
        </Section>
      </Screen>
    </FormProvider>
  );
}
