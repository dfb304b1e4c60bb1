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

/** A function of the stored options, so that changes in quick succession build on each other. */
export type OptionsUpdate = (options: SummaryOptions) => Partial<SummaryOptions>;

export async function loadSummaryOptions(database: Database): Promise<SummaryOptions> {
  return parseSummaryOptions(await findPreference(database, PREFERENCE_KEY));
}

async function writeOptions(
  transaction: Database,
  getChanges: OptionsUpdate,
): Promise<SummaryOptions> {
  const options = await loadSummaryOptions(transaction);
  const updatedOptions = { ...options, ...getChanges(options) };
  await savePreference(transaction, PREFERENCE_KEY, updatedOptions);
  return updatedOptions;
}

export function updateSummaryOptions(
  database: Database,
  getChanges: OptionsUpdate,
): Promise<SummaryOptions> {
  return database.transaction((transaction) => writeOptions(transaction, getChanges));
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
    await writeOptions(transaction, () => details);
    await deleteDraft(transaction, SUMMARY_DETAILS_DRAFT_KEY);
  });
}
