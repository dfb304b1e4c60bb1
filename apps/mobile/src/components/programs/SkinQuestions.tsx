import type { ReactNode } from 'react';

import { HandprintsField } from './HandprintsField';
import { HighImpactSitesField } from './HighImpactSitesField';
import { QuestionGroup } from './QuestionGroup';

export function SkinQuestions({ isAsked }: { isAsked: boolean }): ReactNode {
  return (
    <QuestionGroup name="skinQuestions" isAsked={isAsked}>
      <HandprintsField />
      <HighImpactSitesField />
    </QuestionGroup>
  );
}
