import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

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
  /** Aligns short labels in columns. In points at the default text size. */
  minChipWidth?: number;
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
  minChipWidth = 0,
  checkedValues,
  onPress,
}: ChipFieldProps<Value>): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Column gap="sm">
      <FieldLabel label={label} hint={hint} />
      <Row wrap role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label}>
        {options.map(({ value, ...chipProps }) => (
          <Column key={chipProps.label} style={{ minWidth: minChipWidth * fontScale }}>
            <Chip
              {...chipProps}
              role={role}
              checked={checkedValues.includes(value)}
              onPress={() => onPress(value)}
            />
          </Column>
        ))}
      </Row>
      <FieldError message={error} />
    </Column>
  );
}
