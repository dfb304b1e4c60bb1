import { toInstant, toLocalDate, toLocalTime } from '@psolace/core/dates';
import type { ReactNode } from 'react';

import type { DateTimePicker, DateTimePickerProps } from '@/adapters/date-time-picker';
import { radii, spacing } from '@/constants/layout';
import { fontFamilies } from '@/constants/typography';

function Picker({
  mode,
  value,
  minimumDate,
  maximumDate,
  accentColor,
  onChange,
}: DateTimePickerProps): ReactNode {
  const parts = { date: toLocalDate(value), time: toLocalTime(value) };
  return (
    <input
      type={mode}
      aria-label="Picker"
      required
      defaultValue={parts[mode]}
      min={minimumDate && toLocalDate(minimumDate)}
      max={maximumDate && toLocalDate(maximumDate)}
      onChange={({ target }) => {
        if (!target.validity.valid) return;
        const nextParts = { ...parts, [mode]: target.value };
        onChange(toInstant(nextParts.date, nextParts.time));
      }}
      style={{
        padding: spacing.md,
        border: `1px solid ${accentColor}`,
        borderRadius: radii.control,
        background: 'none',
        font: `20px ${fontFamilies.medium}`,
      }}
    />
  );
}

export const browserDateTimePicker: DateTimePicker = { presentation: 'inline', Picker };
