import type { PhotoFormValues } from '@psolace/core/photos';
import { FREE_TEXT_MAX_LENGTH } from '@psolace/core/text';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Column';
import { DateField } from '@/components/ui/DateField';
import { FormTextField } from '@/components/ui/FormTextField';
import { Row } from '@/components/ui/Row';
import { TimeField } from '@/components/ui/TimeField';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';

export function PhotoFields({ control }: { control: Control<PhotoFormValues> }): ReactNode {
  const { t } = useTranslation('photos');
  const today = useToday();
  // An earlier date can make a future time valid.
  const date = useController({ control, name: 'date', rules: { deps: 'time' } });
  const time = useController({ control, name: 'time' });
  return (
    <>
      <Row wrap gap="md" align="flex-start">
        <Column style={styles.field}>
          <DateField
            label={t('details.date')}
            value={date.field.value}
            maxDate={today}
            onChange={date.field.onChange}
          />
        </Column>
        <Column style={styles.field}>
          <TimeField
            label={t('details.time')}
            value={time.field.value}
            error={time.fieldState.error?.message}
            onChange={time.field.onChange}
          />
        </Column>
      </Row>
      <FormTextField
        control={control}
        name="caption"
        label={t('details.caption')}
        placeholder={t('details.captionPlaceholder')}
        lengthLimit={FREE_TEXT_MAX_LENGTH}
        multiline
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1 },
});
