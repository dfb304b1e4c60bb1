import { type DlqiItem, type DlqiSelection, listDlqiOptions } from '@psolace/core/dlqi';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { Column } from '@/components/ui/Column';
import { spacing } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTranslation } from '@/hooks/use-translation';

const WORK_FIRST_PART_OPTIONS = ['yes', 'no', 'notRelevant'] as const;

const FOLLOW_UP_OPTIONS = [
  { value: 'noALot', labelKey: 'aLot' },
  { value: 'noALittle', labelKey: 'aLittle' },
  { value: 'noNotAtAll', labelKey: 'notAtAll' },
] as const;

interface DlqiQuestionProps {
  item: DlqiItem;
  selection: DlqiSelection | undefined;
  onChange: (selection: DlqiSelection) => void;
  /** Called when item 7's unanswered follow-up has been laid out, possibly below the fold. */
  onFollowUpLayout: () => void;
}

export function DlqiQuestion({
  item,
  selection,
  onChange,
  onFollowUpLayout,
}: DlqiQuestionProps): ReactNode {
  const { t } = useTranslation(['dlqi', 'dlqiQuestions']);
  const options = item.id === 'work' ? WORK_FIRST_PART_OPTIONS : listDlqiOptions(item);
  const value = FOLLOW_UP_OPTIONS.some((option) => option.value === selection) ? 'no' : selection;

  return (
    <>
      <QuestionPart
        text={t(`dlqiQuestions:items.${item.id}`)}
        options={options.map((option) => ({ value: option, label: t(`options.${option}`) }))}
        value={value}
        onChange={onChange}
      />
      {value === 'no' && (
        <Column onLayout={selection === 'no' ? onFollowUpLayout : undefined}>
          <QuestionPart
            text={t('dlqiQuestions:workFollowUp')}
            options={FOLLOW_UP_OPTIONS.map((option) => ({
              value: option.value,
              label: t(`options.${option.labelKey}`),
            }))}
            value={selection}
            onChange={onChange}
          />
        </Column>
      )}
    </>
  );
}

interface QuestionPartProps {
  text: string;
  options: { value: DlqiSelection; label: string }[];
  value: DlqiSelection | undefined;
  onChange: (value: DlqiSelection) => void;
}

function QuestionPart({ text, options, value, onChange }: QuestionPartProps): ReactNode {
  useAnnouncement(text);
  return (
    <Column gap="xl" style={styles.part}>
      <AppText role="heading" variant="heading">
        {text}
      </AppText>
      <ChoiceList
        label={text}
        options={options}
        value={value}
        // Pressing "No" again must not clear the answer to its follow-up.
        onChange={(pressedValue) => pressedValue !== value && onChange(pressedValue)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  part: { paddingVertical: spacing.md },
});
