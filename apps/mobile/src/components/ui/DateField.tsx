import { getLaterDate, type LocalDate, toInstant, toLocalDate } from '@psolace/core/dates';
import { type ReactNode, useState } from 'react';

import { useToday } from '@/hooks/use-today';
import { formatDate } from '@/i18n/format';

import { DateTimeDialog } from './DateTimeDialog';
import { SelectField } from './SelectField';

interface DateFieldProps {
  label: string;
  hint?: string;
  error?: string;
  value: LocalDate | null;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onChange: (value: LocalDate) => unknown;
}

export function DateField({
  value,
  minDate,
  maxDate,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  // Done confirms the initial date unless another is picked, so it must be within the limits.
  const date = value ?? today;
  const initialDate = maxDate && date > maxDate ? maxDate : getLaterDate(date, minDate ?? date);
  return (
    <>
      <SelectField
        {...fieldProps}
        icon="calendar-outline"
        valueText={value && formatDate(value, 'dayMonthYear')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimeDialog
          mode="date"
          title={fieldProps.label}
          initialValue={toInstant(initialDate, '12:00')}
          minimumDate={minDate ? toInstant(minDate, '00:00') : undefined}
          maximumDate={maxDate ? toInstant(maxDate, '23:59') : undefined}
          onConfirm={(instant) => onChange(toLocalDate(instant))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
