import type { ReactNode } from 'react';

import { Chip } from './Chip';
import { Column } from './Column';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
import { Row } from './Row';

interface ChipFieldProps<Value> {
  label: string;
  hint?: string;
  error?: string;
  /** `radio` when the options exclude each other. */
  role: 'checkbox' | 'radio';
  options: readonly {
    value: Value;
    label: string;
    accessibilityLabel?: string;
    disabled?: boolean;
  }[];
  checkedValues: readonly (Value | null)[];
  onPress: (value: Value) => unknown;
}

/** A labelled, wrapping group of chips. */
export function ChipField<Value>({
  label,
  hint,
  error,
  role,
  options,
  checkedValues,
  onPress,
}: ChipFieldProps<Value>): ReactNode {
  return (
    <Column gap="sm">
      <FieldLabel label={label} hint={hint} />
      <Row wrap role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label}>
        {options.map(({ value, ...chipProps }) => (
          <Chip
            key={chipProps.label}
            {...chipProps}
            role={role}
            checked={checkedValues.includes(value)}
            onPress={() => onPress(value)}
          />
        ))}
      </Row>
      <FieldError message={error} />
    </Column>
  );
}
