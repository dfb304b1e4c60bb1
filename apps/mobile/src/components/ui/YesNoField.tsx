import type { ReactNode } from 'react';

import { useTranslation } from '@/hooks/use-translation';

import { Chip } from './Chip';
import { FieldLabel } from './FieldLabel';
import { Row } from './Row';

interface YesNoFieldProps {
  label: string;
  hint?: string;
  /** Null while unanswered. Pressing the chosen answer again unsets it. */
  value: boolean | null;
  onChange: (value: boolean | null) => void;
}

export function YesNoField({ label, hint, value, onChange }: YesNoFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FieldLabel label={label} hint={hint}>
      <Row role="radiogroup" aria-label={label}>
        {[false, true].map((answer) => {
          const answerLabel = t(answer ? 'yes' : 'no');
          return (
            <Chip
              key={answerLabel}
              role="radio"
              label={answerLabel}
              accessibilityLabel={`${label}: ${answerLabel}`}
              checked={value === answer}
              onPress={() => onChange(value === answer ? null : answer)}
            />
          );
        })}
      </Row>
    </FieldLabel>
  );
}
