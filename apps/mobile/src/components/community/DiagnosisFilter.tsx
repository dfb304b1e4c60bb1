import { DIAGNOSES, type Diagnosis } from '@psolace/core/profile';
import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { useTranslation } from '@/hooks/use-translation';

interface DiagnosisFilterProps {
  /** Undefined selects every diagnosis. */
  value: Diagnosis | undefined;
  onChange: (diagnosis: Diagnosis | undefined) => void;
}

/** Pressing the chosen diagnosis again removes the filter. */
export function DiagnosisFilter({ value, onChange }: DiagnosisFilterProps): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  return (
    <Row wrap role="group" aria-label={t('people.filter')}>
      {DIAGNOSES.map((diagnosis) => (
        <Chip
          key={diagnosis}
          role="checkbox"
          label={t(`common:diagnoses.${diagnosis}`)}
          checked={diagnosis === value}
          onPress={() => onChange(diagnosis === value ? undefined : diagnosis)}
        />
      ))}
    </Row>
  );
}
