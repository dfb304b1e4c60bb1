import { DIAGNOSES, type Diagnosis } from '@psolace/core/profile';
import type { ReactNode } from 'react';

import { ChoiceList } from '@/components/ui/ChoiceList';
import { Column } from '@/components/ui/Column';
import { FieldLabel } from '@/components/ui/FieldLabel';
import { useTranslation } from '@/hooks/use-translation';

interface DiagnosisFieldProps {
  label: string;
  value: Diagnosis | undefined;
  error?: string;
  onChange: (diagnosis: Diagnosis) => void;
}

export function DiagnosisField(props: DiagnosisFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <FieldLabel label={props.label} />
      <ChoiceList
        {...props}
        options={DIAGNOSES.map((value) => ({ value, label: t(`diagnoses.${value}`) }))}
      />
    </Column>
  );
}
