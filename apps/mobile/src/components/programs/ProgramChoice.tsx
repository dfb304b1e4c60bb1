import type { Diagnosis } from '@psolace/core/profile';
import { PROGRAM_TYPES, type ProgramType } from '@psolace/core/programs';
import type { ReactNode } from 'react';

import { ChoiceList } from '@/components/ui/ChoiceList';
import { Notice } from '@/components/ui/Notice';
import { useTranslation } from '@/hooks/use-translation';
import { getProgramName } from '@/i18n/describe-program';

import { PROGRAM_ICONS } from './program-icons';

const SUGGESTED_TYPES: Partial<Record<Diagnosis, ProgramType>> = {
  pso: 'my_psoriasis',
  psa: 'my_psa',
};

interface ProgramChoiceProps {
  value: ProgramType | null;
  diagnosis: Diagnosis;
  onChange: (value: ProgramType | null) => void;
}

export function ProgramChoice({ value, diagnosis, onChange }: ProgramChoiceProps): ReactNode {
  const { t } = useTranslation('programs');
  const programOptions = PROGRAM_TYPES.map((type) => {
    const description = t(`types.${type}.description`);
    return {
      value: type,
      icon: PROGRAM_ICONS[type],
      label: getProgramName(type),
      description:
        type === SUGGESTED_TYPES[diagnosis] ? t('choice.suggested', { description }) : description,
    };
  });

  return (
    <>
      <ChoiceList<ProgramType | null>
        label={t('choice.label')}
        options={[
          {
            value: null,
            icon: 'book-outline',
            label: t('choice.none'),
            description: t('choice.noneDescription'),
          },
          ...programOptions,
        ]}
        value={value}
        onChange={onChange}
      />
      {value !== null && <Notice message={t('start.yesterday.message')} />}
    </>
  );
}
