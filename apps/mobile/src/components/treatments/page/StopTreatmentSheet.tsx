import { getLaterDate, type LocalDate } from '@psolace/core/dates';
import { FREE_TEXT_MAX_LENGTH } from '@psolace/core/text';
import { STOP_REASONS, type Treatment, treatmentStopSchema } from '@psolace/core/treatments';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChipField } from '@/components/ui/ChipField';
import { Column } from '@/components/ui/Column';
import { DateField } from '@/components/ui/DateField';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useStopTreatment } from '@/hooks/treatments/use-treatment-report';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';

interface StopTreatmentSheetProps {
  /** The sheet stays mounted while hidden, so that closing it keeps a typed note. */
  visible: boolean;
  treatment: Treatment;
  minDate: LocalDate;
  onClose: () => void;
}

export function StopTreatmentSheet({
  visible,
  treatment,
  minDate,
  onClose,
}: StopTreatmentSheetProps): ReactNode {
  const { t } = useTranslation(['treatments', 'common']);
  const today = useToday();
  const { control, handleSubmit } = useSchemaForm(treatmentStopSchema, {
    stopDate: today,
    stopNote: null,
  });
  const dateField = useController({ control, name: 'stopDate' }).field;
  // A dose logged while the sheet is hidden can move `minDate` past the chosen date.
  const stopDate = getLaterDate(dateField.value, minDate);
  const stopReason = useController({ control, name: 'stopReason' });
  const stopMutation = useStopTreatment(treatment, onClose);

  return (
    <Sheet
      visible={visible}
      title={t('stop.title')}
      onClose={onClose}
      footer={
        <>
          {stopMutation.isError && <Notice tone="error" message={t('common:saveError')} />}
          <Button
            label={t('stop.confirm')}
            loading={stopMutation.isPending}
            onPress={handleSubmit((stop) => stopMutation.mutate({ ...stop, stopDate }))}
          />
        </>
      }
    >
      <Column gap="lg">
        <ChipField
          role="radio"
          label={t('page.stopReason')}
          error={stopReason.fieldState.error?.message}
          options={STOP_REASONS.map((value) => ({ value, label: t(`stopReasons.${value}`) }))}
          checkedValues={[stopReason.field.value]}
          onPress={stopReason.field.onChange}
        />
        <DateField
          label={t('stop.date')}
          hint={t('stop.message')}
          value={stopDate}
          minDate={minDate}
          maxDate={today}
          onChange={dateField.onChange}
        />
        <FormTextField
          control={control}
          name="stopNote"
          label={t('page.stopNote')}
          hint={t('stop.noteHint')}
          lengthLimit={FREE_TEXT_MAX_LENGTH}
          multiline
        />
        <AppText variant="caption" color="textSecondary">
          {t('common:disclaimer')}
        </AppText>
      </Column>
    </Sheet>
  );
}
