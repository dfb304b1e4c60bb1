import type { LocalDate } from '@psolace/core/dates';
import {
  DOSAGE_MAX_LENGTH,
  TREATMENT_KINDS,
  TREATMENT_NAME_MAX_LENGTH,
} from '@psolace/core/treatments';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { ChipField } from '@/components/ui/ChipField';
import { DateField } from '@/components/ui/DateField';
import { FormTextField } from '@/components/ui/FormTextField';
import { useTreatmentFormContext } from '@/hooks/treatments/use-treatment-form';
import { useTranslation } from '@/hooks/use-translation';
import { formatDate } from '@/i18n/format';

export function DetailsFields({ maxStartDate }: { maxStartDate?: LocalDate }): ReactNode {
  const { t } = useTranslation('treatments');
  const { control, setValue } = useTreatmentFormContext();
  const kind = useController({ control, name: 'kind' });
  const startDate = useController({ control, name: 'startDate' });

  const changeStartDate = (date: LocalDate): void => {
    setValue('anchorDate', date);
    startDate.field.onChange(date);
  };

  return (
    <Card gap="lg">
      <FormTextField
        control={control}
        name="name"
        label={t('editor.name')}
        hint={t('editor.nameHint')}
        lengthLimit={TREATMENT_NAME_MAX_LENGTH}
        autoCorrect={false}
      />
      <ChipField
        role="radio"
        label={t('editor.kind')}
        error={kind.fieldState.error?.message}
        options={TREATMENT_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
        checkedValues={[kind.field.value]}
        onPress={kind.field.onChange}
      />
      <FormTextField
        control={control}
        name="dosage"
        label={t('editor.dosage')}
        hint={t('editor.dosageHint')}
        lengthLimit={DOSAGE_MAX_LENGTH}
      />
      <DateField
        label={t('editor.startDate')}
        error={
          startDate.fieldState.error &&
          maxStartDate &&
          t('editor.startDateTooLate', { date: formatDate(maxStartDate, 'dayMonthYear') })
        }
        value={startDate.field.value}
        maxDate={maxStartDate}
        onChange={changeStartDate}
      />
    </Card>
  );
}
