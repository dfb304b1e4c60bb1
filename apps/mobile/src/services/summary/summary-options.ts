import {
  parseSummaryOptions,
  type SummaryDetails,
  type SummaryOptions,
} from '@psolace/core/summary';

import type { Database } from '@/db/database';
import {
  deleteDraft,
  findDraft,
  findPreference,
  savePreference,
} from '@/db/repositories/key-value';

const PREFERENCE_KEY = 'summaryOptions';
export const SUMMARY_DETAILS_DRAFT_KEY = 'summaryDetails';

export async function loadSummaryOptions(database: Database): Promise<SummaryOptions> {
  return parseSummaryOptions(await findPreference(database, PREFERENCE_KEY));
}

export function saveSummaryOptions(database: Database, options: SummaryOptions): Promise<void> {
  return savePreference(database, PREFERENCE_KEY, options);
}

export interface DetailsFormData {
  details: SummaryDetails;
  draft: SummaryDetails | null;
}

export async function loadDetailsFormData(database: Database): Promise<DetailsFormData> {
  const { topics, fullName, birthDate } = await loadSummaryOptions(database);
  return {
    details: { topics, fullName, birthDate },
    draft: await findDraft(database, SUMMARY_DETAILS_DRAFT_KEY),
  };
}

export async function saveSummaryDetails(
  database: Database,
  details: SummaryDetails,
): Promise<void> {
  await database.transaction(async (transaction) => {
    const options = await loadSummaryOptions(transaction);
    await saveSummaryOptions(transaction, { ...options, ...details });
    await deleteDraft(transaction, SUMMARY_DETAILS_DRAFT_KEY);
  });
}
