import { DLQI_ITEMS, type DlqiDraft, isCompleteSelection } from '@psolace/core/dlqi';
import { type ReactNode, useRef, useState } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useDlqiQuestionnaire, useSubmitDlqi } from '@/hooks/dlqi/use-dlqi-questionnaire';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import { formatDay } from '@/i18n/format';

import { DlqiAttribution } from './DlqiAttribution';
import { DlqiQuestion } from './DlqiQuestion';

export function DlqiQuestionnaire({ draft }: { draft: DlqiDraft | null }): ReactNode {
  const { t } = useTranslation(['dlqi', 'common']);
  const today = useToday();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [resumedDraft, setResumedDraft] = useState(draft);
  const { itemIndex, item, selection, answers, setItemIndex, setSelection, clearSelections } =
    useDlqiQuestionnaire(draft);
  const submitMutation = useSubmitDlqi();

  const itemCount = DLQI_ITEMS.length;
  const progressText = t('questionnaire.progress', { number: itemIndex + 1, total: itemCount });

  const showItem = (index: number): void => {
    setItemIndex(index);
    setResumedDraft(null);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  };
  const restartQuestionnaire = (): void => {
    clearSelections();
    showItem(0);
  };
  const showPreviousItem = (): void => showItem(itemIndex - 1);
  useHardwareBack(itemIndex > 0 ? showPreviousItem : undefined);

  return (
    <Screen
      navigation="close"
      eyebrow={progressText}
      title={t('title')}
      scrollRef={scrollRef}
      footer={
        <>
          {submitMutation.isError && <FieldError message={t('common:saveError')} />}
          <Row wrap>
            {itemIndex > 0 && (
              <Button
                fill
                variant="secondary"
                label={t('common:back')}
                onPress={showPreviousItem}
              />
            )}
            {itemIndex < itemCount - 1 ? (
              <Button
                fill
                label={t('common:next')}
                disabled={!isCompleteSelection(selection)}
                onPress={() => showItem(itemIndex + 1)}
              />
            ) : (
              <Button
                fill
                label={t('questionnaire.submit')}
                disabled={answers === null}
                loading={submitMutation.isPending || submitMutation.isSuccess}
                onPress={() => answers && submitMutation.mutate(answers)}
              />
            )}
          </Row>
        </>
      }
    >
      <ProgressBar
        label={progressText}
        progress={(itemIndex + 1) / itemCount}
        segmentCount={itemCount}
      />
      {resumedDraft && (
        <Notice
          icon="create-outline"
          message={t(
            `questionnaire.${resumedDraft.startDate === today ? 'resumed' : 'resumedLater'}`,
            { date: formatDay(resumedDraft.startDate, today) },
          )}
          action={{ label: t('questionnaire.restart'), onPress: restartQuestionnaire }}
        />
      )}
      <DlqiQuestion
        item={item}
        selection={selection}
        onChange={setSelection}
        onFollowUpLayout={() => scrollRef.current?.scrollToEnd()}
      />
      <DlqiAttribution />
    </Screen>
  );
}
