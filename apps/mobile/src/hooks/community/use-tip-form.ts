import {
  type QueryClient,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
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

export interface TipFormData {
  initialTip: TipInput;
  /** The published tip, when `initialTip` holds unsaved changes to it. */
  publishedTip?: TipInput;
}

export function getTipDraftKey(editedTipId: string | undefined): string {
  return `tip:${editedTipId ?? 'new'}`;
}

/** The draft of a new tip includes its id, so that a retry after a restart cannot post it twice. */
function getNewTip(queryClient: QueryClient, draft: TipInput | null): TipInput {
  if (!draft) return { id: randomUUID(), text: '' };

  const postedTip = findCachedTip(queryClient, draft.id);
  if (!postedTip) return draft;
  // A post that seemed to fail is in the feed. Reusing its id would overwrite it.
  return { id: randomUUID(), text: postedTip.text === draft.text.trim() ? '' : draft.text };
}

/** The data is null when `editedTipId` is in no loaded list. */
export function useTipFormData(
  editedTipId: string | undefined,
): UseQueryResult<TipFormData | null> {
  const queryClient = useQueryClient();
  return useDiarySnapshot(['tip', editedTipId], async (database): Promise<TipFormData | null> => {
    const draft = await findDraft<TipInput>(database, getTipDraftKey(editedTipId));
    if (editedTipId === undefined) return { initialTip: getNewTip(queryClient, draft) };

    const tip = findCachedTip(queryClient, editedTipId);
    if (!tip) return null;
    const publishedTip = { id: tip.id, text: tip.text };
    return draft && draft.text !== tip.text
      ? { initialTip: draft, publishedTip }
      : { initialTip: publishedTip };
  });
}

export function useTipForm(
  initialTip: TipInput,
  editedTipId: string | undefined,
): { form: UseFormReturn<TipInput>; mutation: UseMutationResult<void, Error, TipInput> } {
  const { database } = useDiary();
  const queryClient = useQueryClient();
  const form = useSchemaForm(tipFormSchema, initialTip);
  useFormDraft(form, getTipDraftKey(editedTipId));

  const mutation = useCommunityMutation(async (api, { id, text }: TipInput) => {
    const savedTip = await (editedTipId === undefined
      ? api.sendRequest('post', '/tips', { body: { id, text } })
      : api.sendRequest('put', '/tips/{id}', { path: { id }, body: { text } }));
    updateCachedTips(queryClient, (tips) => tips.map((tip) => (tip.id === id ? savedTip : tip)));
    await deleteDraft(database, getTipDraftKey(editedTipId));
  });
  return { form, mutation };
}
