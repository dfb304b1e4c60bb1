import type { ShortGap, TreatmentFormValues } from '@psolace/core/treatments';
import { type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FieldError } from '@/components/ui/FieldError';
import { SaveButton } from '@/components/ui/SaveButton';
import { useSaveTreatment, useTreatmentFormContext } from '@/hooks/treatments/use-treatment-form';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import { describeShortGap } from '@/i18n/describe-dose';
import { findShortGapAfterSave } from '@/services/treatments/edited-schedule';
import type { EditorData } from '@/services/treatments/treatment-editor';

export function TreatmentFormFooter({ editorData }: { editorData: EditorData }): ReactNode {
  const { t } = useTranslation(['treatments', 'schedules', 'doses']);
  const today = useToday();
  const { control, handleSubmit } = useTreatmentFormContext();
  const { errors } = useFormState({ control });
  const saveMutation = useSaveTreatment(editorData);
  const [unconfirmedGap, setUnconfirmedGap] = useState<ShortGap | null>(null);

  const saveValues = (values: TreatmentFormValues): void => {
    setUnconfirmedGap(null);
    saveMutation.mutate(values);
  };

  const submitValues = (values: TreatmentFormValues): void => {
    const shortGap = findShortGapAfterSave(editorData, values, today);
    if (shortGap) setUnconfirmedGap(shortGap);
    else saveValues(values);
  };

  return (
    <>
      {Object.keys(errors).length > 0 && <FieldError message={t('editor.invalid')} />}
      <SaveButton status={saveMutation.status} onPress={handleSubmit(submitValues)} />
      {unconfirmedGap && (
        <ConfirmSheet
          visible
          destructive
          title={t('schedules:shortGap.title')}
          message={describeShortGap(unconfirmedGap, today)}
          confirmLabel={t('schedules:shortGap.confirm')}
          cancelLabel={t('schedules:shortGap.cancel')}
          onConfirm={handleSubmit(saveValues)}
          onClose={() => setUnconfirmedGap(null)}
        >
          <AppText color="textSecondary">{t('doses:askIfUnsure')}</AppText>
        </ConfirmSheet>
      )}
    </>
  );
}
