import type { ReactNode } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import {
  useDiscardTreatmentDraft,
  useSaveTreatment,
  useTreatmentForm,
  useTreatmentFormContext,
} from '@/hooks/treatments/use-treatment-form';
import type { EditorData } from '@/services/treatments/treatment-editor';

import { DetailsFields } from './DetailsFields';
import { DoseTimeSection } from './DoseTimeSection';
import { ScheduleSection } from './ScheduleSection';

interface TreatmentFormProps {
  header: ScreenHeaderProps;
  editorData: EditorData;
}

export function TreatmentForm({ header, editorData }: TreatmentFormProps): ReactNode {
  const { t } = useTranslation('schedules');
  const form = useTreatmentForm(editorData);
  const { mode } = editorData.target;

  return (
    <FormProvider {...form}>
      <Screen {...header} footer={<TreatmentFormFooter editorData={editorData} />}>
        {editorData.draft && <TreatmentDraftNotice editorData={editorData} />}
        {mode === 'schedule' ? (
          <Notice message={t('changeNotice')} />
        ) : (
          <DetailsFields maxStartDate={editorData.limits.maxStartDate} />
        )}
        {mode !== 'details' && <ScheduleSection editorData={editorData} />}
        <DoseTimeSection />
      </Screen>
    </FormProvider>
  );
}

function TreatmentDraftNotice({ editorData }: { editorData: EditorData }): ReactNode {
  const { t } = useTranslation('entry');
  const discardMutation = useDiscardTreatmentDraft(editorData);
  if (discardMutation.isSuccess) return null;
  return (
    <Notice
      icon="create-outline"
      message={t('draft.message')}
      action={{ label: t('draft.discard'), onPress: discardMutation.mutate }}
    />
  );
}

function TreatmentFormFooter({ editorData }: { editorData: EditorData }): ReactNode {
  const { t } = useTranslation(['treatments', 'common']);
  const { control, handleSubmit } = useTreatmentFormContext();
  const { errors } = useFormState({ control });
  const saveMutation = useSaveTreatment(editorData);
  return (
    <>
      {Object.keys(errors).length > 0 && <FieldError message={t('editor.invalid')} />}
      {saveMutation.isError && <Notice tone="error" message={t('common:saveError')} />}
      <Button
        label={t('common:save')}
        // The screen stays touchable while it slides away, and a second save would add a copy.
        loading={saveMutation.isPending || saveMutation.isSuccess}
        onPress={handleSubmit((values) => saveMutation.mutate(values))}
      />
    </>
  );
}
