import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';

interface OptionChipsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Value[];
  getLabel: (option: Value) => string;
  value: Value | null;
  onChange: (option: Value) => void;
}

export function OptionChips<Value extends string | number>({
  label,
  options,
  getLabel,
  value,
  onChange,
}: OptionChipsProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} wrap>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={getLabel(option)}
          checked={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
}
