import { DIAGNOSES, type Diagnosis } from '@psolace/core/profile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';

interface DiagnosisChipsProps {
  /** Names the group for screen readers. */
  label: string;
  value: Diagnosis | undefined;
  onChange: (diagnosis: Diagnosis) => void;
  /** Chips that precede the diagnoses. */
  children?: ReactNode;
}

export function DiagnosisChips({
  label,
  value,
  onChange,
  children,
}: DiagnosisChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={label} wrap>
      {children}
      {DIAGNOSES.map((diagnosis) => (
        <Chip
          key={diagnosis}
          role="radio"
          label={t(`diagnoses.${diagnosis}`)}
          checked={diagnosis === value}
          onPress={() => onChange(diagnosis)}
        />
      ))}
    </Row>
  );
}
