import { type LocalTime, toLocalTime } from '@psolace/core/dates';
import { type ReactNode, useState } from 'react';

import { formatTime, toClockInstant } from '@/i18n/format';

import { DateTimeDialog } from './DateTimeDialog';
import { SelectField } from './SelectField';

interface TimeFieldProps {
  label: string;
  hint?: string;
  error?: string;
  value: LocalTime | null;
  onChange: (value: LocalTime) => unknown;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        {...fieldProps}
        icon="time-outline"
        valueText={value && formatTime(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimeDialog
          mode="time"
          title={fieldProps.label}
          initialValue={toClockInstant(value ?? '12:00')}
          onConfirm={(instant) => onChange(toLocalTime(instant))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
