import type { LocalDate } from '@psolace/core/dates';
import type { ProgramRun } from '@psolace/core/programs';
import type { ReactNode } from 'react';

import { useIsSkinAreaDue } from '@/hooks/programs/use-program-queries';

import { HandprintsField } from './HandprintsField';
import { HighImpactSitesField } from './HighImpactSitesField';
import { QuestionGroup } from './QuestionGroup';

interface SkinQuestionsProps {
  date: LocalDate;
  programRun: ProgramRun | null;
}

export function SkinQuestions({ date, programRun }: SkinQuestionsProps): ReactNode {
  const isDue = useIsSkinAreaDue(programRun, date);
  return (
    <QuestionGroup name="skinQuestions" isAsked={isDue}>
      <HandprintsField />
      <HighImpactSitesField />
    </QuestionGroup>
  );
}
