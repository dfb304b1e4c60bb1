import type { Page } from '@playwright/test';

import { getControl, pressControl } from './controls';

const WORK_ITEM_NUMBER = 7;

/** Chooses the option that scores 1 on the page of `itemNumber`. */
export async function answerDlqiItem(page: Page, itemNumber: number): Promise<void> {
  await getControl(page, `Question ${itemNumber} of 10`, 'progressbar').waitFor();
  if (itemNumber === WORK_ITEM_NUMBER) await pressControl(page, 'No', 'radio');
  await pressControl(page, 'A little', 'radio');
}

/** Answers from `startNumber` on, and stops on the unanswered page of `endNumber`. */
export async function advanceDlqi(
  page: Page,
  startNumber: number,
  endNumber: number,
): Promise<void> {
  for (let itemNumber = startNumber; itemNumber < endNumber; itemNumber += 1) {
    await answerDlqiItem(page, itemNumber);
    await pressControl(page, 'Next');
  }
}
