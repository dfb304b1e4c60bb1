import { countAnsweredItems, type DlqiDraft } from '@psolace/core/dlqi';
import type { UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useDiaryQuery, useDiarySnapshot } from '@/hooks/use-diary-query';
import { findDlqiDraft } from '@/services/dlqi';

export function useDlqiDraft(): UseQueryResult<DlqiDraft | null> {
  return useDiarySnapshot(['dlqiDraft'], findDlqiDraft);
}

/** The number of answered items in the unfinished questionnaire, or 0 without one. */
export function useDlqiDraftProgress(): number {
  const { data: draft, refetch } = useDiaryQuery(['dlqiDraft'], findDlqiDraft);
  // Storing a draft invalidates no query.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  return draft ? countAnsweredItems(draft.selections) : 0;
}
