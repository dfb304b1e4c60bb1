import type { ProgramRun } from '@psolace/core/programs';
import type { ReactNode } from 'react';

import { AnswerField } from '@/components/entry/AnswerField';
import { MeasureField } from '@/components/entry/MeasureField';
import { MeasureSlider } from '@/components/entry/MeasureSlider';
import { useTranslation } from '@/hooks/use-translation';

import { QuestionGroup } from './QuestionGroup';

export function JointQuestions({ programRun }: { programRun: ProgramRun | null }): ReactNode {
  const { t } = useTranslation('programs');
  return (
    <QuestionGroup name="jointQuestions" isAsked={programRun?.type === 'my_psa'}>
      <MeasureField
        name="morningStiffnessMinutes"
        hint={t('questions.hints.morningStiffnessMinutes')}
        buttonStep={5}
      />
      <MeasureSlider name="fatigue" hint={t('questions.hints.fatigue')} />
      <AnswerField name="dactylitis" hint={t('questions.hints.dactylitis')} />
      <AnswerField name="heelPain" />
      <AnswerField name="lowBackPain" />
    </QuestionGroup>
  );
}
