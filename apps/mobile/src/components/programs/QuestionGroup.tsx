import { JOINT_QUESTIONS, SKIN_QUESTIONS } from '@psolace/core/programs';
import { type ReactNode, useState } from 'react';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import { useEntryFormContext } from '@/hooks/entries/use-entry-form';
import { useIsTargetSection } from '@/hooks/entries/use-target-section';
import { useTranslation } from '@/hooks/use-translation';
import { getProgramName } from '@/i18n/describe-program';

import { PROGRAM_ICONS } from './program-icons';

const QUESTION_GROUPS = {
  skinQuestions: { programType: 'my_psoriasis', fields: SKIN_QUESTIONS },
  jointQuestions: { programType: 'my_psa', fields: JOINT_QUESTIONS },
} as const;

interface QuestionGroupProps {
  name: keyof typeof QUESTION_GROUPS;
  /** True when the day's program asks these questions. */
  isAsked: boolean;
  children: ReactNode;
}

/**
 * A program's questions in Daily Entry. They start collapsed, unless they are asked, already
 * answered, or named by the route's `section` parameter.
 */
export function QuestionGroup({ name, isAsked, children }: QuestionGroupProps): ReactNode {
  const { t } = useTranslation('programs');
  const isTarget = useIsTargetSection(name);
  const { getValues } = useEntryFormContext();
  const { programType, fields } = QUESTION_GROUPS[name];
  const [isOpen, setIsOpen] = useState(
    () => isTarget || fields.some((field) => getValues(field) !== null),
  );
  const title = t(`questions.${name}.title`);
  const summary = t(`questions.${name}.summary`);

  if (!isOpen && !isAsked) {
    return (
      <Touchable
        label={title}
        accessibilityHint={summary}
        aria-expanded={false}
        onPress={() => setIsOpen(true)}
      >
        <Card>
          <ListRow
            icon={PROGRAM_ICONS[programType]}
            title={title}
            subtitle={summary}
            trailing={<Icon name="chevron-down" size={20} color="textSecondary" />}
          />
        </Card>
      </Touchable>
    );
  }

  const askedTitle = t('questions.askedBy', {
    name: getProgramName(programType),
    frequency: t(`questions.${name}.frequency`),
  });
  return (
    <Section title={isAsked ? askedTitle : title}>
      <ListCard>{children}</ListCard>
    </Section>
  );
}
