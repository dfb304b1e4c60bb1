import { toLocalDate } from '@psolace/core/dates';
import {
  countAnsweredItems,
  type DlqiAnswer,
  type DlqiDraft,
  scoreDlqiAnswers,
} from '@psolace/core/dlqi';

import type { Database } from '@/db/database';
import { insertDlqiResponse } from '@/db/repositories/dlqi';
import { deleteDraft, findDraft } from '@/db/repositories/key-value';

export const DLQI_DRAFT_KEY = 'dlqi';

/** Returns the unfinished questionnaire, or null when none has an answer. */
export async function findDlqiDraft(database: Database): Promise<DlqiDraft | null> {
  const draft = await findDraft<DlqiDraft>(database, DLQI_DRAFT_KEY);
  return draft && countAnsweredItems(draft.selections) > 0 ? draft : null;
}

/** Stores `answers` as a response completed now, and deletes the draft. */
export async function submitDlqiAnswers(database: Database, answers: DlqiAnswer[]): Promise<void> {
  const now = new Date();
  await database.transaction(async (transaction) => {
    await insertDlqiResponse(transaction, {
      completedAt: now.toISOString(),
      date: toLocalDate(now),
      answers,
      ...scoreDlqiAnswers(answers),
    });
    await deleteDraft(transaction, DLQI_DRAFT_KEY);
  });
}
