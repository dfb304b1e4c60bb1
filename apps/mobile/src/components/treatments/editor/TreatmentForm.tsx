import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { DraftNotice } from '@/components/ui/DraftNotice';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { useTreatmentForm } from '@/hooks/treatments/use-treatment-form';
import { useTranslation } from '@/hooks/use-translation';
import { type EditorData, getTreatmentDraftKey } from '@/services/treatments/treatment-editor';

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
        {editorData.draft && (
          <DraftNotice
            draftKey={getTreatmentDraftKey(editorData.target)}
            storedValues={editorData.initialValues}
          />
        )}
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
