import type { Locator, Page } from '@playwright/test';

import { enterText, getControl, pickDateOrTime, pressControl } from './controls';

interface TreatmentInput {
  name: string;
  kind: string;
  startDate?: string;
  /** The label of the schedule type. */
  schedule: string;
}

/** Opens the editor from Today, and fills it up to the choice of a schedule type. */
export async function beginTreatment(
  page: Page,
  { name, kind, startDate, schedule }: TreatmentInput,
): Promise<void> {
  await pressControl(page, /^Treatments,/);
  await pressControl(page, 'Add treatment');
  await enterText(page, 'Name', name);
  await pressControl(page, kind, 'radio');
  if (startDate) await pickDateOrTime(page, 'Start date', startDate);
  await pressControl(page, schedule, 'radio');
}

export async function openTreatment(page: Page, name: string): Promise<void> {
  await pressControl(page, new RegExp(`^${name},`));
  await getControl(page, 'Edit treatment').waitFor();
}

export function getPreviewDates(page: Page): Locator {
  return getControl(page, 'Next dates', 'list').getByText(/\w/);
}
