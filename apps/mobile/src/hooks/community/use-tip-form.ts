import { type UseMutationResult, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { UseFormReturn } from 'react-hook-form';

import { tipFormSchema } from '@/api/input-schemas';
import type { TipInput } from '@/api/types';
import { deleteDraft, findDraft } from '@/db/repositories/key-value';
import { useDiary } from '@/hooks/use-diary';
import { useDiarySnapshot } from '@/hooks/use-diary-query';
import { useFormDraft } from '@/hooks/use-form-draft';
import { useSchemaForm } from '@/hooks/use-schema-form';

import { findCachedTip, updateCachedTips } from './tip-cache';
import { useCommunityMutation } from './use-community-data';

function getDraftKey(editedTipId: string | undefined): string {
  return `tip:${editedTipId ?? 'new'}`;
}

/**
 * The data is null when `editedTipId` is in no loaded list. The draft of a new tip includes its
 * id, so that a retry after a restart cannot post it twice.
 */
export function useInitialTip(editedTipId: string | undefined): UseQueryResult<TipInput | null> {
  const queryClient = useQueryClient();
  return useDiarySnapshot(['tip', editedTipId], async (database) => {
    const draft = await findDraft<TipInput>(database, getDraftKey(editedTipId));
    if (editedTipId !== undefined) {
      const tip = findCachedTip(queryClient, editedTipId);
      return tip ? { id: tip.id, text: draft?.text ?? tip.text } : null;
    }
    if (!draft) return { id: randomUUID(), text: '' };

    const postedTip = findCachedTip(queryClient, draft.id);
    if (!postedTip) return draft;
    // A post that seemed to fail is in the feed. Reusing its id would overwrite it.
    return { id: randomUUID(), text: postedTip.text === draft.text.trim() ? '' : draft.text };
  });
}

export function useTipForm(
  initialTip: TipInput,
  editedTipId: string | undefined,
): { form: UseFormReturn<TipInput>; mutation: UseMutationResult<void, Error, TipInput> } {
  const { database } = useDiary();
  const queryClient = useQueryClient();
  const form = useSchemaForm(tipFormSchema, initialTip);
  useFormDraft(form, getDraftKey(editedTipId));

  const mutation = useCommunityMutation(async (api, { id, text }: TipInput) => {
    const savedTip = await (editedTipId === undefined
      ? api.sendRequest('post', '/tips', { body: { id, text } })
      : api.sendRequest('put', '/tips/{id}', { path: { id }, body: { text } }));
    updateCachedTips(queryClient, (tips) => tips.map((tip) => (tip.id === id ? savedTip : tip)));
    await deleteDraft(database, getDraftKey(editedTipId));
  });
  return { form, mutation };
}
