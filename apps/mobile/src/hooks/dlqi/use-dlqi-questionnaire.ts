import {
  DLQI_ITEMS,
  type DlqiAnswer,
  type DlqiDraft,
  type DlqiItem,
  type DlqiSelection,
  getResumeIndex,
  toDlqiAnswers,
} from '@psolace/core/dlqi';
import type { UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useAdapters } from '@/hooks/use-adapters';
import { useDiaryMutation } from '@/hooks/use-diary-mutation';
import { useFormDraft } from '@/hooks/use-form-draft';
import { useToday } from '@/hooks/use-today';
import { DLQI_DRAFT_KEY, submitDlqiAnswers } from '@/services/dlqi';

interface DlqiQuestionnaire {
  itemIndex: number;
  item: DlqiItem;
  selection: DlqiSelection | undefined;
  /** Null while any item is unanswered. */
  answers: DlqiAnswer[] | null;
  setItemIndex: (itemIndex: number) => void;
  setSelection: (selection: DlqiSelection) => void;
  clearSelections: () => void;
}

export function useDlqiQuestionnaire(draft: DlqiDraft | null): DlqiQuestionnaire {
  const { haptics } = useAdapters();
  const emptyDraft: DlqiDraft = { startDate: useToday(), selections: {} };
  const form = useForm<DlqiDraft>({ defaultValues: draft ?? emptyDraft });
  useFormDraft(form, DLQI_DRAFT_KEY);
  const selections = useWatch({ control: form.control, name: 'selections' });
  const [itemIndex, setItemIndex] = useState(() => getResumeIndex(selections));
  const item = DLQI_ITEMS[itemIndex];
  if (!item) throw new RangeError(`itemIndex ${itemIndex} is outside DLQI_ITEMS`);

  return {
    itemIndex,
    item,
    selection: selections[item.id],
    answers: toDlqiAnswers(selections),
    setItemIndex,
    setSelection: (selection) => {
      haptics.playSelection();
      form.setValue(`selections.${item.id}`, selection);
    },
    clearSelections: () => form.reset(emptyDraft),
  };
}

export function useSubmitDlqi(): UseMutationResult<void, Error, DlqiAnswer[]> {
  const { haptics } = useAdapters();
  return useDiaryMutation(submitDlqiAnswers, {
    hasInlineError: true,
    onSuccess: () => {
      haptics.playSuccess();
      router.dismissTo('/dlqi');
    },
  });
}
