import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { useDiscardTreatmentDraft, useTreatmentForm } from '@/hooks/treatments/use-treatment-form';
import type { EditorData } from '@/services/treatments/treatment-editor';

import { DetailsFields } from './DetailsFields';
import { DoseTimeSection } from './DoseTimeSection';
import { ScheduleSection } from './ScheduleSection';
import { TreatmentFormFooter } from './TreatmentFormFooter';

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
